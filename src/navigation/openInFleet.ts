import {
  CommonActions,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { updatePreferences } from '../store/preferences';
import type { RootParams } from './routes';

export const navigationRef = createNavigationContainerRef<RootParams>();

const usePendingDestination = create<{
  fleetId: string;
  name: string;
  params?: object;
} | null>(() => null);

/** Switches to the fleet, which closes the previous fleet's screens, and then opens a route. */
export function openInFleet<Name extends keyof RootParams>(
  fleetId: string,
  name: Name,
  params: RootParams[Name],
): void {
  updatePreferences({ fleetId });
  usePendingDestination.setState({ fleetId, name, params }, true);
}

/** `openFleetId` is undefined until the navigator shows that fleet's routes. */
export function useOpenPendingDestination(
  openFleetId: string | undefined,
): void {
  const destination = usePendingDestination();
  useEffect(() => {
    if (destination && destination.fleetId === openFleetId) {
      usePendingDestination.setState(null, true);
      navigationRef.dispatch(
        CommonActions.navigate(destination.name, destination.params, {
          pop: true,
        }),
      );
    }
  }, [destination, openFleetId]);
}
