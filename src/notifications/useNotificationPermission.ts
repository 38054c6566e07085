import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { getPlatform } from '../platform';
import type { NotificationPermission } from '../platform/notifications';

const QUERY_KEY = ['notification-permission'];

/** Undefined while it is read. It is read again when the app returns from the system settings. */
export function useNotificationPermission():
  NotificationPermission | undefined {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getPlatform().notifications.getPermission(),
    networkMode: 'always',
  }).data;
}

export async function requestNotificationPermission(): Promise<void> {
  const permission = await getPlatform().notifications.requestPermission();
  queryClient.setQueryData(QUERY_KEY, permission);
}
