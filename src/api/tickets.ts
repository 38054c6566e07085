import { useMutation, useQuery } from '@tanstack/react-query';
import { api, fetchAllPages } from './client';
import { refetchResources } from './queryClient';
import type { Schemas } from './types';

export type Ticket = Schemas['Ticket'];

export function useTickets() {
  return useQuery({
    queryKey: ['tickets'],
    queryFn: () => fetchAllPages(api.get('/tickets')),
  });
}

export function useCreateTicket() {
  return useMutation({
    mutationFn: (body: Schemas['TicketRequest']) =>
      api.post('/tickets', { body }),
    onSuccess: () => refetchResources('tickets'),
  });
}
