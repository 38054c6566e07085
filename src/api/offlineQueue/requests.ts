import { api } from '../client';
import { getApiError } from '../errors';
import { queryClient, refetchResources } from '../queryClient';
import {
  applyService,
  type Edit,
  type EditKind,
  type Plan,
  type RecordsByKind,
} from './edits';

type AnyRecord = RecordsByKind[EditKind];

/** Each query whose key starts like this holds an array of that kind of record. */
export const QUERY_KEYS = {
  fuel: ['fuel', 'entries'],
  plan: ['maintenance', 'plans'],
  service: ['maintenance', 'records'],
} as const;

function saveRecord({
  kind,
  action,
  record,
  changes,
}: Edit): Promise<AnyRecord> {
  switch (kind) {
    case 'fuel':
      return action === 'create'
        ? api.post('/fuel', { body: record })
        : api.patch('/fuel/{entryId}', {
            path: { entryId: record.id },
            body: changes,
          });
    case 'plan':
      return action === 'create'
        ? api.post('/maintenance', { body: record })
        : api.patch('/maintenance/{planId}', {
            path: { planId: record.id },
            body: changes,
          });
    case 'service':
      return api.post('/maintenance/{planId}/done', {
        path: { planId: record.planId },
        body: record,
      });
  }
}

function deleteRecord({ kind, record: { id } }: Edit): Promise<void> {
  switch (kind) {
    case 'fuel':
      return api.delete('/fuel/{entryId}', { path: { entryId: id } });
    case 'plan':
      return api.delete('/maintenance/{planId}', { path: { planId: id } });
    case 'service':
      return api.delete('/maintenance/records/{recordId}', {
        path: { recordId: id },
      });
  }
}

/** Returns the stored record, or nothing after a delete. Sending an edit twice is harmless. */
export async function sendEdit(edit: Edit): Promise<AnyRecord | undefined> {
  if (edit.action !== 'delete') {
    return saveRecord(edit);
  }
  await deleteRecord(edit).catch(error => {
    if (getApiError(error)?.code !== 'not_found') {
      throw error;
    }
  });
}

/** Keeps a synced edit in its lists, even if the connection fails before they are refetched. */
export function cacheResult(edit: Edit, stored: AnyRecord | undefined): void {
  const queryKey = QUERY_KEYS[edit.kind];
  queryClient.setQueriesData<AnyRecord[]>(
    { queryKey },
    records =>
      records &&
      records.filter(({ id }) => id !== edit.record.id).concat(stored ?? []),
  );
  if (edit.kind === 'service' && stored) {
    queryClient.setQueriesData<Plan[]>({ queryKey: QUERY_KEYS.plan }, plans =>
      plans?.map(plan => applyService(plan, edit.record)),
    );
  }
  refetchResources(queryKey[0], 'reports');
}
