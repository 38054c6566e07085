export { createMapboxBasemap } from './createMapboxBasemap';
export { createWebMapSurface } from './createWebMapSurface';
