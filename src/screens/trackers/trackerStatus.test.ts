import {
  buildMovingVehicle,
  buildVehicle,
} from '../../../dev/testing/fixtures';
import { getTrackerStatus } from './trackerStatus';

const NOON = '2027-01-08T12:00:00Z';
const reporting = buildMovingVehicle({ lastFixAt: NOON, lastReceivedAt: NOON });
const rejection = {
  lastRejectionCode: 'unknown_device',
  lastRejectionAt: '2027-01-08T11:59:59.500Z',
} as const;

test.each([
  ['nothing received', buildVehicle(), 'waiting'],
  ['only heartbeats', buildVehicle({ lastReceivedAt: NOON }), 'noGps'],
  ['only a rejection', buildVehicle(rejection), 'unknown_device'],
  ['a fix after a rejection', { ...reporting, ...rejection }, 'connected'],
  [
    'a rejection after a fix',
    { ...reporting, ...rejection, lastRejectionAt: '2027-01-08T12:00:00.500Z' },
    'unknown_device',
  ],
  ['an offline vehicle', { ...reporting, state: 'offline' as const }, 'silent'],
  [
    'a fix dated 6 min ahead',
    { ...reporting, lastFixAt: '2027-01-08T12:06:00Z' },
    'clockAhead',
  ],
  [
    'a fix dated 3 min behind',
    { ...reporting, lastFixAt: '2027-01-08T11:57:00Z' },
    'connected',
  ],
  [
    'a fix dated 20 min behind',
    { ...reporting, lastFixAt: '2027-01-08T11:40:00Z' },
    'clockBehind',
  ],
])('derives the status of %s', (_, vehicle, expectedStatus) => {
  expect(getTrackerStatus(vehicle)).toBe(expectedStatus);
});
