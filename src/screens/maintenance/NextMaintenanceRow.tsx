import type { ComponentType } from 'react';
import type { Vehicle } from '../../api/types';

export const NextMaintenanceRow: ComponentType<{ vehicle: Vehicle }> = () =>
  null;
