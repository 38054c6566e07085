import * as z from 'zod/mini';
import type { Geofence, GeofenceSettings } from '../../../api/geofences';
import { createTextSchema } from '../../../utils/forms';
import { MIN_CORNER_COUNT, type Shape, toShapeFields } from '../shape';
import { hasCrossingSides } from './polygon';

export const MAX_NAME_LENGTH = 60;

export function createGeofenceSchema() {
  return z.object({
    name: createTextSchema(MAX_NAME_LENGTH),
    vehicles: z.union([z.literal('all'), z.array(z.string())]),
    alertOnEnter: z.boolean(),
    alertOnExit: z.boolean(),
  });
}

export type GeofenceFormValues = z.infer<
  ReturnType<typeof createGeofenceSchema>
>;

export function getDefaultValues(geofence?: Geofence): GeofenceFormValues {
  return {
    name: geofence?.name ?? '',
    vehicles:
      geofence && !geofence.appliesToAllVehicles ? geofence.vehicleIds : 'all',
    alertOnEnter: geofence?.alertOnEnter ?? true,
    alertOnExit: geofence?.alertOnExit ?? true,
  };
}

export type ShapeError = 'noCenter' | 'tooFewCorners' | 'crossing';

export function findShapeError({
  kind,
  center,
  corners,
}: Shape): ShapeError | undefined {
  if (kind === 'circle') {
    return center ? undefined : 'noCenter';
  }
  if (corners.length < MIN_CORNER_COUNT) {
    return 'tooFewCorners';
  }
  return hasCrossingSides(corners) ? 'crossing' : undefined;
}

export function toGeofenceSettings(
  { vehicles, ...values }: GeofenceFormValues,
  shape: Shape,
): GeofenceSettings {
  return {
    ...values,
    ...toShapeFields(shape),
    appliesToAllVehicles: vehicles === 'all',
    vehicleIds: vehicles === 'all' ? [] : vehicles,
  };
}
