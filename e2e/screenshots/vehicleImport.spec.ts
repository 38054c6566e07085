import { chooseCsvFile, VEHICLE_FILE_HEADER } from '../support/csvFiles';
import { captureScreen } from './support';

const VALID_ROWS = [
  'Van 14,IL 50114,356938035643809,90,18250,Diesel',
  'Van 15,IL 50115,356938035643817,90,2140,Electric',
  'Truck 6,IL 77206,356938035643825,80,131900,Diesel',
];

captureScreen('vehicle-import', {
  path: 'vehicles/import',
  filled: page => page.getByText('Add your whole fleet at once'),
  states: { offline: true },
  isMain: true,
});

captureScreen('vehicle-import-ready', {
  path: 'vehicles/import',
  open: page =>
    chooseCsvFile(page, [`${VEHICLE_FILE_HEADER},Driver`, ...VALID_ROWS]),
  filled: page => page.getByRole('button', { name: 'Import 3 vehicles' }),
});

captureScreen('vehicle-import-row-errors', {
  path: 'vehicles/import',
  open: page =>
    chooseCsvFile(page, [
      VEHICLE_FILE_HEADER,
      ...VALID_ROWS,
      'Van 16,IL 50116,3.56938E+14,90,900,Petrol',
      'Van 17,,356938035643809,900,0,Petrol',
    ]),
  filled: page => page.getByText('2 rows need fixing'),
  isMain: true,
});

captureScreen('vehicle-import-refused', {
  path: 'vehicles/import',
  open: page => chooseCsvFile(page, ['Name,Plate', 'Van 14,IL 50114']),
  filled: page => page.getByText('has no heading for'),
});
