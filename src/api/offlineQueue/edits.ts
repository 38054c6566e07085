/** What the offline queue holds, and how it changes a list. These functions do no I/O. */
import type { Schemas } from '../types';

export type FuelEntry = Schemas['FuelEntry'];
export type ServiceRecord = Schemas['ServiceRecord'];
/** The app derives the rest of a plan itself, from the live odometer and from unsynced edits. */
export type Plan = Omit<
  Schemas['MaintenancePlan'],
  'dueKm' | 'dueDate' | 'status'
>;

export interface RecordsByKind {
  fuel: FuelEntry;
  plan: Plan;
  service: ServiceRecord;
}

export type EditKind = keyof RecordsByKind;

/** Everything that the server has yet to learn about one record. */
interface ContentOf<Kind extends EditKind> {
  kind: Kind;
  action: 'create' | 'update' | 'delete';
  /** The record with `changes` applied. */
  record: RecordsByKind[Kind];
  /** The fields that an update sends, so that it keeps other people's changes to the rest. */
  changes?: Partial<RecordsByKind[Kind]>;
}

export type EditContent = { [Kind in EditKind]: ContentOf<Kind> }[EditKind];

export type Edit = EditContent & {
  /** Names the edit even after its vehicle is deleted. */
  vehicleName: string;
  /** Why the server refused the edit. It is not sent again until it is corrected. */
  refusal?: string;
};

/** A record as the user sees it. `edit` is present until it has synced. */
export type WithEdit<Kind extends EditKind> = RecordsByKind[Kind] & {
  edit?: Edit;
};

export function findEdit(edits: Edit[], recordId: string): Edit | undefined {
  return edits.find(edit => edit.record.id === recordId);
}

/** Puts `replacement` at the index of the record's edit, or removes that edit. */
export function replaceEdit(
  edits: Edit[],
  recordId: string,
  replacement?: Edit,
): Edit[] {
  return edits.flatMap(edit =>
    edit.record.id === recordId ? (replacement ?? []) : edit,
  );
}

/** Appends `edit`, or merges it into its record's earlier one. */
export function addEdit(edits: Edit[], edit: Edit): Edit[] {
  const earlier = findEdit(edits, edit.record.id);
  // A delete goes last, because the edits before it may need the record.
  if (!earlier || edit.action === 'delete') {
    return [...replaceEdit(edits, edit.record.id), edit];
  }
  const merged = {
    ...edit,
    action: earlier.action === 'create' ? 'create' : edit.action,
    changes: edit.changes && { ...earlier.changes, ...edit.changes },
  } as Edit;
  return replaceEdit(edits, edit.record.id, merged);
}

export function dependsOn(edit: Edit, other: Edit): boolean {
  return (
    edit.kind === 'service' &&
    other.action === 'create' &&
    other.record.id === edit.record.planId
  );
}

export function findNextEdit(edits: Edit[]): Edit | undefined {
  return edits.find(
    edit => !edit.refusal && !edits.some(other => dependsOn(edit, other)),
  );
}

/** Returns the vehicle's stored records of `kind` with its unsynced edits applied. */
export function applyEdits<Kind extends EditKind>(
  kind: Kind,
  vehicleId: string,
  records: RecordsByKind[Kind][],
  edits: Edit[],
): WithEdit<Kind>[] {
  const recordsById = new Map<string, WithEdit<Kind>>(
    records.map(record => [record.id, record]),
  );
  for (const edit of edits) {
    if (edit.kind === kind) {
      const record =
        recordsById.get(edit.record.id) ?? (edit.record as RecordsByKind[Kind]);
      recordsById.set(record.id, { ...record, ...edit.changes, edit });
    }
  }
  return [...recordsById.values()].filter(
    record => record.vehicleId === vehicleId,
  );
}

/** Restarts the plan's intervals, unless `service` belongs to another plan or is an older one. */
export function applyService<PlanType extends Plan>(
  plan: PlanType,
  service: ServiceRecord,
): PlanType {
  const isLatest =
    service.date >= plan.lastDoneAt || service.odometerKm > plan.lastDoneKm;
  return service.planId === plan.id && isLatest
    ? { ...plan, lastDoneAt: service.date, lastDoneKm: service.odometerKm }
    : plan;
}
