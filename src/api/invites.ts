import { useMutation, useQuery } from '@tanstack/react-query';
import { useSession } from '../store/session';
import { api, fetchAllPages } from './client';
import { openNewFleet } from './fleets';
import { refetchResources } from './queryClient';
import type { Schemas } from './types';

export type Invite = Schemas['Invite'];
export type ReceivedInvite = Schemas['ReceivedInvite'];

const refetchInvites = () => refetchResources('invites');

/** The invites that the fleet has sent. Only an owner may list them. */
export function useSentInvites(fleetId: string) {
  return useQuery({
    queryKey: ['invites', 'sent', fleetId],
    queryFn: () => fetchAllPages(api.get('/invites', { query: { fleetId } })),
  });
}

export function useCreateInvite() {
  return useMutation({
    mutationFn: (body: Schemas['NewInviteRequest']) =>
      api.post('/invites', { body }),
    onSuccess: refetchInvites,
  });
}

export function useResendInvite() {
  return useMutation({
    mutationFn: (inviteId: string) =>
      api.post('/invites/{inviteId}/resend', { path: { inviteId } }),
    onSuccess: refetchInvites,
  });
}

export function useRevokeInvite() {
  return useMutation({
    mutationFn: (inviteId: string) =>
      api.delete('/invites/{inviteId}', { path: { inviteId } }),
    onSuccess: refetchInvites,
  });
}

/** The invites to the user's address. They are hidden until it is verified. */
export function useReceivedInvites() {
  const userId = useSession(state => state.userId);
  return useQuery({
    queryKey: ['invites', 'received', userId],
    queryFn: () => api.get('/me/invites'),
    enabled: userId !== null,
  });
}

export function hasPendingInvites(
  invites: Schemas['ReceivedInviteList'] | undefined,
): boolean {
  return (
    !!invites && (invites.isVerificationRequired || invites.results.length > 0)
  );
}

export function useVerifyInviteLink() {
  return useMutation({
    mutationFn: (token: string) =>
      api.post('/me/invites/verify-link', { body: { token } }),
    onSuccess: () => refetchResources('me', 'invites'),
  });
}

export function useAcceptInvite() {
  return useMutation({
    mutationFn: (inviteId: string) =>
      api.post('/me/invites/{inviteId}/accept', { path: { inviteId } }),
    onSuccess: openNewFleet,
    // Not awaited, so that the screen leaves before it can show an empty list.
    onSettled: () => void refetchInvites(),
  });
}

export function useDeclineInvite() {
  return useMutation({
    mutationFn: (inviteId: string) =>
      api.post('/me/invites/{inviteId}/decline', { path: { inviteId } }),
    onSettled: refetchInvites,
  });
}
