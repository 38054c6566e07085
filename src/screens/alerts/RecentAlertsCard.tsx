import type { ComponentType } from 'react';
import type { Vehicle } from '../../api/types';

export const RecentAlertsCard: ComponentType<{ vehicle: Vehicle }> = () => null;
