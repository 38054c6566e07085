import { type ComponentProps, type ReactNode, useState } from 'react';
import type { Vehicle } from '../../api/types';
import { useVehicle } from '../../api/vehicles';
import { QueryContent, Screen } from '../../components';

interface RecordLoaderProps<Item> {
  title: string;
  vehicleId: string;
  /** Absent for a new record. */
  recordId: string | undefined;
  recordsQuery: ComponentProps<typeof QueryContent<Item[]>>['query'];
  /** Delays a new record's form, whose default values are about to arrive. */
  isLoadingDefaults?: boolean;
  children(vehicle: Vehicle, record: Item | undefined): ReactNode;
}

/** Renders a form once its vehicle and record are known, and until then the reason they are not. */
export function RecordLoader<Item extends { id: string }>({
  title,
  vehicleId,
  recordId,
  recordsQuery,
  isLoadingDefaults,
  children,
}: RecordLoaderProps<Item>) {
  const vehicleQuery = useVehicle(vehicleId);
  const vehicle = vehicleQuery.data;
  const record = recordsQuery.data?.find(({ id }) => id === recordId);
  const isReady = recordId ? !!record : !isLoadingDefaults;
  // An open form keeps its input when its record is deleted or the list reloads.
  const [opened, setOpened] = useState<{ record: Item | undefined }>();
  if (isReady && !opened) {
    setOpened({ record });
  }

  if (vehicle && opened) {
    return children(vehicle, record ?? opened.record);
  }
  const missingRecordQuery = {
    ...recordsQuery,
    data: recordsQuery.data && null,
  };
  return (
    <Screen title={title}>
      <QueryContent<unknown>
        query={vehicle ? missingRecordQuery : vehicleQuery}
      >
        {() => null}
      </QueryContent>
    </Screen>
  );
}
