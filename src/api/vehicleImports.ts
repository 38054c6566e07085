import { useMutation } from '@tanstack/react-query';
import { getPlatform, type PickedFile } from '../platform';
import { useFleet } from '../store/account';
import { api, downloadCsv } from './client';
import { refetchResources } from './queryClient';
import type { Schemas } from './types';

export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;

export type ImportPreview = Schemas['VehicleImportPreview'];
export type ImportRow = Schemas['VehicleImportRow'];

export function usePreviewImport() {
  const fleetId = useFleet().id;
  return useMutation({
    mutationFn(file: PickedFile) {
      const body = new FormData();
      file.appendToForm(body, 'file');
      return api.post('/fleets/{fleetId}/vehicle-imports', {
        path: { fleetId },
        body,
      });
    },
  });
}

export function useConfirmImport() {
  const fleetId = useFleet().id;
  return useMutation({
    mutationFn: (importId: string) =>
      api.post('/fleets/{fleetId}/vehicle-imports/{importId}/confirm', {
        path: { fleetId, importId },
      }),
    onSuccess: () => refetchResources('vehicles'),
  });
}

export function useDiscardImport() {
  const fleetId = useFleet().id;
  return useMutation({
    mutationFn: (importId: string) =>
      api.delete('/fleets/{fleetId}/vehicle-imports/{importId}', {
        path: { fleetId, importId },
      }),
  });
}

export function useShareImportTemplate() {
  const fleetId = useFleet().id;
  return useMutation({
    async mutationFn() {
      const content = await downloadCsv(
        '/fleets/{fleetId}/vehicle-imports/template',
        {
          path: { fleetId },
        },
      );
      await getPlatform().files.shareCsv('vehicles.csv', content);
    },
  });
}
