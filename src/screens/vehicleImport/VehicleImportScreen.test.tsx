import { screen, waitFor } from '@testing-library/react-native';
import {
  createServer,
  createTestPlatform,
  FLEET_ID,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import {
  type ImportPreview,
  type ImportRow,
  MAX_IMPORT_BYTES,
} from '../../api/vehicleImports';

const IMPORTS_PATH = '/fleets/{fleetId}/vehicle-imports';
const VALID_ROW: ImportRow = {
  rowNumber: 2,
  name: 'Van 1',
  plate: 'IL 1',
  deviceId: 'T1',
  speedLimitKmh: 80,
  odometerKm: 1200,
  fuelType: 'diesel',
  errors: [],
};
const INVALID_ROW: ImportRow = {
  ...VALID_ROW,
  rowNumber: 3,
  name: 'Van 2',
  errors: [{ column: 'deviceId', message: 'Row 2 has the same device ID.' }],
};

async function openImport(
  preview: Partial<ImportPreview> = {},
  sizeBytes = 100,
) {
  const server = createServer();
  server.handle('post', IMPORTS_PATH, () => ({
    id: 'upload',
    ignoredColumns: [],
    rows: [VALID_ROW],
    ...preview,
  }));
  server.handle('post', `${IMPORTS_PATH}/{importId}/confirm`, () => ({
    importedCount: 1,
  }));
  server.handle('delete', `${IMPORTS_PATH}/{importId}`, () => {});
  const file = { name: 'fleet.csv', sizeBytes, appendToForm: () => {} };
  const files = { pickCsv: async () => file, shareCsv: async () => {} };
  return renderApp({
    server,
    platform: createTestPlatform(server, { files }),
    path: 'vehicles/import',
  });
}

test('previews each row’s values', async () => {
  await openImport();

  await pressControl('Choose CSV file');

  expect(
    await screen.findByText('IL 1 · T1 · 80 km/h · 1,200 km · Diesel'),
  ).toBeOnTheScreen();
});

test('imports the previewed file', async () => {
  await openImport();
  await pressControl('Choose CSV file');

  await pressControl('Import 1 vehicle');

  expect(await screen.findByText('1 vehicle imported')).toBeOnTheScreen();
});

test('lists only the rows to fix at first', async () => {
  await openImport({ id: null, rows: [VALID_ROW, INVALID_ROW] });

  await pressControl('Choose CSV file');

  expect(
    await screen.findByText('Device ID: Row 2 has the same device ID.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Van 1')).toBeNull();
});

test('names the columns that it leaves out', async () => {
  await openImport({ ignoredColumns: ['Driver', 'VIN'] });

  await pressControl('Choose CSV file');

  expect(
    await screen.findByText('Columns left out: Driver, VIN'),
  ).toBeOnTheScreen();
});

test('refuses a file over 2 MB without uploading it', async () => {
  const { server } = await openImport({}, MAX_IMPORT_BYTES + 1);

  await pressControl('Choose CSV file');

  expect(await screen.findByText(/larger than 2 MB/)).toBeOnTheScreen();
  expect(
    server.listRequests('post', `/fleets/${FLEET_ID}/vehicle-imports`),
  ).toEqual([]);
});

test('shows why the server refused a file', async () => {
  const { server } = await openImport();
  server.fail('post', IMPORTS_PATH, 422, {
    code: 'invalid_file',
    message: 'This file is not UTF-8 text.',
  });

  await pressControl('Choose CSV file');

  expect(
    await screen.findByText('This file is not UTF-8 text.'),
  ).toBeOnTheScreen();
});

test('keeps the preview when the import fails', async () => {
  const { server } = await openImport();
  server.fail('post', `${IMPORTS_PATH}/{importId}/confirm`, 503);
  await pressControl('Choose CSV file');

  await pressControl('Import 1 vehicle');

  expect(
    await screen.findByText(/Milepost is having trouble/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Van 1')).toBeOnTheScreen();
});

test('discards the upload when the user leaves', async () => {
  const { server } = await openImport();
  await pressControl('Choose CSV file');
  await screen.findByText('Van 1');

  await pressControl('Back');

  await waitFor(() =>
    expect(
      server.listRequests(
        'delete',
        `/fleets/${FLEET_ID}/vehicle-imports/upload`,
      ),
    ).toHaveLength(1),
  );
});
