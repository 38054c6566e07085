export { getVehicle } from '../../../dev/demo/context';
export { captureScreen } from './captureScreen';
