import { useQuery } from '@tanstack/react-query';
import { useSession } from '../store/session';
import { api } from './client';
import { PERSISTED_QUERY } from './queryClient';
import { startSession } from './session';
import type { Schemas } from './types';

export function useCurrentUser() {
  const userId = useSession(state => state.userId);
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['me', userId],
    queryFn: () => api.get('/me'),
    enabled: userId !== null,
  });
}

export async function signIn(
  body: Schemas['CredentialsRequest'],
): Promise<void> {
  await startSession(await api.post('/auth/login', { body }));
}

export async function signUp(body: Schemas['SignUpRequest']): Promise<void> {
  await startSession(await api.post('/auth/signup', { body }));
}
