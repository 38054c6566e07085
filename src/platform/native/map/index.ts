export { createNativeMapSurface } from './createNativeMapSurface';
