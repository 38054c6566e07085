import { useMutation, useQuery } from '@tanstack/react-query';
import { api, fetchAllPages } from './client';
import { refetchResources } from './queryClient';
import type { Schemas } from './types';

export type Member = Schemas['Member'];
export type Role = Member['role'];

export function useMembers(fleetId: string) {
  return useQuery({
    queryKey: ['members', fleetId],
    queryFn: () => fetchAllPages(api.get('/members', { query: { fleetId } })),
  });
}

/** A change to the user's own membership also changes their fleets. */
function refetchMemberships() {
  return refetchResources('members', 'fleets');
}

export function useChangeRole() {
  return useMutation({
    mutationFn: ({ memberId, role }: { memberId: string; role: Role }) =>
      api.patch('/members/{memberId}', { path: { memberId }, body: { role } }),
    onSuccess: refetchMemberships,
  });
}

export function useRemoveMember() {
  return useMutation({
    mutationFn: (memberId: string) =>
      api.delete('/members/{memberId}', { path: { memberId } }),
    onSuccess: refetchMemberships,
  });
}
