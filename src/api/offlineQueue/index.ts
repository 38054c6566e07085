export type {
  Edit,
  EditContent,
  FuelEntry,
  Plan,
  ServiceRecord,
  WithEdit,
} from './edits';
export { discardEdit, useOfflineQueue, useUnsyncedEditCount } from './store';
export { submitEdit } from './sync';
export { useOfflineSync } from './useOfflineSync';
