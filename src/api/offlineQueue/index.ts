export type {
  Edit,
  EditContent,
  FuelEntry,
  Plan,
  ServiceRecord,
  WithEdit,
} from './edits';
export {
  discardEdit,
  reloadEdits,
  useOfflineQueue,
  useUnsyncedEditCount,
} from './store';
export { submitEdit } from './sync';
export { useOfflineSync } from './useOfflineSync';
