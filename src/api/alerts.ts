import {
  type InfiniteData,
  infiniteQueryOptions,
  useInfiniteQuery,
  useIsFetching,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useFleet } from '../store/account';
import { api, fetchNextPage, type Page } from './client';
import { PERSISTED_QUERY, queryClient, refetchResources } from './queryClient';
import { useSocketEvent } from './socket';
import type { Schemas } from './types';

export type Alert = Schemas['Alert'];
export type AlertType = Alert['type'];

export interface AlertFilter {
  vehicleId?: string;
  type?: AlertType;
}

export interface FeedFilter extends AlertFilter {
  isAcknowledged?: false;
}

/** The server stops counting here. */
export const MAX_UNACKNOWLEDGED_COUNT = 1_000;
const RECENT_ALERT_COUNT = 5;
/** The alerts of one burst share a refetch. */
const REFETCH_DELAY_MS = 300;
const FEED_KEY = ['alerts', 'feed'];

function getFeedQuery(
  fleetId: string,
  filter: FeedFilter & { pageSize?: number },
) {
  const isUnfiltered = Object.values(filter).every(
    value => value === undefined,
  );
  return infiniteQueryOptions({
    ...(isUnfiltered && PERSISTED_QUERY),
    queryKey: [...FEED_KEY, fleetId, filter],
    initialPageParam: null as string | null,
    queryFn: ({ pageParam, signal }) =>
      pageParam
        ? fetchNextPage<Alert>(pageParam, signal)
        : api.get('/alerts', { query: { fleetId, ...filter }, signal }),
    getNextPageParam: page => page.next,
    select: listAlerts,
  });
}

function listAlerts(data?: InfiniteData<Page<Alert>>): Alert[] {
  return data?.pages.flatMap(page => page.results) ?? [];
}

/** The open fleet's alerts, newest first. A hidden screen can unsubscribe. */
export function useAlertFeed(filter: FeedFilter, isSubscribed: boolean) {
  const options = getFeedQuery(useFleet().id, filter);
  const query = useInfiniteQuery({ ...options, subscribed: isSubscribed });

  /** A refetch loads every cached page again, so the list drops those that it has left. */
  function dropOlderPages(): void {
    queryClient.setQueryData(options.queryKey, data =>
      data && data.pages.length > 1
        ? { pages: data.pages.slice(0, 1), pageParams: [null] }
        : undefined,
    );
  }

  return { query, dropOlderPages };
}

export function useRecentAlerts(vehicleId: string) {
  return useInfiniteQuery(
    getFeedQuery(useFleet().id, { vehicleId, pageSize: RECENT_ALERT_COUNT }),
  );
}

/** Starts from a list's copy, so that a listed alert opens at once, and offline. */
export function useAlert(alertId: string) {
  return useQuery({
    queryKey: ['alerts', 'detail', alertId],
    queryFn: ({ signal }) =>
      api.get('/alerts/{alertId}', { path: { alertId }, signal }),
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<Page<Alert>>>({ queryKey: FEED_KEY })
        .flatMap(([, data]) => listAlerts(data))
        .find(alert => alert.id === alertId),
  });
}

export function useUnacknowledgedAlerts({ vehicleId, type }: AlertFilter) {
  const query = { fleetId: useFleet().id, vehicleId, type };
  return useQuery({
    ...(!vehicleId && !type && PERSISTED_QUERY),
    queryKey: ['alerts', 'unacknowledged', query],
    queryFn: ({ signal }) =>
      api.get('/alerts/unacknowledged', { query, signal }),
  }).data;
}

export function useUnacknowledgedCount(): number {
  return useUnacknowledgedAlerts({})?.count ?? 0;
}

export function useAcknowledgeAlert(alertId: string) {
  return useMutation({
    mutationFn: () =>
      api.post('/alerts/{alertId}/acknowledge', { path: { alertId } }),
    onSuccess(alert) {
      queryClient.setQueryData(['alerts', 'detail', alertId], alert);
      refetchResources('alerts');
    },
  });
}

export function useAcknowledgeAlerts() {
  const fleetId = useFleet().id;
  return useMutation({
    mutationFn: (selection: AlertFilter & { createdBefore: string }) =>
      api.post('/alerts/acknowledge-all', { body: { fleetId, ...selection } }),
    onSuccess: () => refetchResources('alerts'),
  });
}

/** Refetches the alert queries after an `alert` event, without cancelling a running fetch. */
export function useLiveAlerts(): void {
  const [isStale, setIsStale] = useState(false);
  const isFetching = useIsFetching({ queryKey: ['alerts'] }) > 0;

  useSocketEvent('alert', () => setIsStale(true));
  useSocketEvent<{ resource: string }>('change', ({ resource }) => {
    // An alert shows its vehicle's name, and disappears with its vehicle.
    if (resource === 'vehicles') {
      setIsStale(true);
    }
  });

  useEffect(() => {
    if (!isStale || isFetching) {
      return;
    }
    const timer = setTimeout(() => {
      setIsStale(false);
      refetchResources('alerts');
    }, REFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isStale, isFetching]);
}
