import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useFleet } from '../store/account';
import { api } from './client';
import type { Schemas } from './types';

export type Place = Schemas['Place'];

export const MIN_PLACE_QUERY_LENGTH = 2;

/** Towns and addresses that match `text`, nearest to the open fleet first. */
export function usePlaces(text: string) {
  const fleetId = useFleet().id;
  return useQuery({
    queryKey: ['places', fleetId, text],
    queryFn: async ({ signal }) =>
      (await api.get('/places', { query: { fleetId, q: text }, signal }))
        .results,
    enabled: text.length >= MIN_PLACE_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });
}
