import { useMutation, useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { useSession } from '../store/session';
import { clearUserStorage } from '../store/userStorage';
import { api } from './client';
import { PERSISTED_QUERY, queryClient, refetchResources } from './queryClient';
import { endSession, startSession } from './session';
import type { Schemas } from './types';

/** True if the user signed in during this launch, and false if a stored sign-in was resumed. */
export const useIsNewSignIn = create(() => false);

export function useCurrentUser() {
  const userId = useSession(state => state.userId);
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['me', userId],
    queryFn: () => api.get('/me'),
    enabled: userId !== null,
  });
}

export function useUpdateProfile() {
  return useMutation({
    mutationFn: (body: Schemas['PatchedUserRequest']) =>
      api.patch('/me', { body }),
    onSuccess: user => queryClient.setQueryData(['me', user.id], user),
  });
}

async function startNewSignIn(tokens: Schemas['TokenPair']): Promise<void> {
  useIsNewSignIn.setState(true);
  await startSession(tokens);
}

export async function signIn(
  body: Schemas['CredentialsRequest'],
): Promise<void> {
  await startNewSignIn(await api.post('/auth/login', { body }));
}

export async function signUp(body: Schemas['SignUpRequest']): Promise<void> {
  await startNewSignIn(await api.post('/auth/signup', { body }));
}

export function requestPasswordReset(email: string): Promise<void> {
  return api.post('/auth/forgot-password', { body: { email } });
}

export async function resetPassword(
  body: Schemas['PasswordResetRequest'],
): Promise<void> {
  await startNewSignIn(await api.post('/auth/reset-password', { body }));
}

export function changePassword(
  body: Schemas['PasswordChangeRequest'],
): Promise<void> {
  return api.post('/auth/change-password', { body });
}

export async function verifyEmail(body: Schemas['CodeRequest']): Promise<void> {
  await api.post('/auth/verify-email', { body });
  await refetchResources('me', 'invites');
}

export function resendVerificationCode(): Promise<void> {
  return api.post('/auth/resend-verification');
}

export async function deleteAccount(
  body: Schemas['PasswordRequest'],
): Promise<void> {
  const { userId } = useSession.getState();
  await api.post('/auth/delete-account', { body });
  await endSession();
  // The closed socket can expire the session first, which keeps unsynced edits on the device.
  if (userId) {
    clearUserStorage(userId);
  }
}
