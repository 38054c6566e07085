import { buildVehicle } from '../../../dev/testing/fixtures';
import { buildPlan } from '../../../dev/testing/records';
import {
  addEdit,
  applyEdits,
  type Edit,
  findNextEdit,
  type Plan,
} from './edits';

const van = buildVehicle();
const plan = buildPlan(van);

function buildPlanEdit(action: Edit['action'], changes?: Partial<Plan>): Edit {
  return {
    kind: 'plan',
    action,
    record: { ...plan, ...changes },
    changes,
    vehicleName: van.name,
  };
}

const serviceEdit: Edit = {
  kind: 'service',
  action: 'create',
  record: {
    id: 'service',
    vehicleId: van.id,
    planId: plan.id,
    title: plan.title,
    date: '2026-01-01',
    odometerKm: 100,
  },
  vehicleName: van.name,
};

test('two updates of a record become one with both changes', () => {
  const edits = addEdit(
    [buildPlanEdit('update', { title: 'Oil' })],
    buildPlanEdit('update', { everyDays: 90 }),
  );

  expect(edits.map(edit => edit.changes)).toEqual([
    { title: 'Oil', everyDays: 90 },
  ]);
});

test('a corrected create keeps its index and loses its refusal', () => {
  const refused = { ...buildPlanEdit('create'), refusal: 'No.' };

  const edits = addEdit(
    [refused, serviceEdit],
    buildPlanEdit('update', { title: 'Oil' }),
  );

  expect(edits).toEqual([
    buildPlanEdit('create', { title: 'Oil' }),
    serviceEdit,
  ]);
});

test('a delete follows the edits that need its record', () => {
  const edits = addEdit(
    [buildPlanEdit('update', {}), serviceEdit],
    buildPlanEdit('delete'),
  );

  expect(edits).toEqual([serviceEdit, buildPlanEdit('delete')]);
});

test('a service waits while the creation of its plan is refused', () => {
  expect(
    findNextEdit([{ ...buildPlanEdit('create'), refusal: 'No.' }, serviceEdit]),
  ).toBeUndefined();
});

test('an unsynced update keeps what someone else changed in another field', () => {
  const stored = { ...plan, lastDoneKm: 900 };

  const plans = applyEdits(
    'plan',
    van.id,
    [stored],
    [buildPlanEdit('update', { title: 'Oil' })],
  );

  expect(plans).toMatchObject([{ title: 'Oil', lastDoneKm: 900 }]);
});

test('an edit does not appear in the list of another vehicle', () => {
  expect(applyEdits('plan', 'other', [], [buildPlanEdit('create')])).toEqual(
    [],
  );
});
