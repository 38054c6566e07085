import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext } from 'react';

export const MapLibreContext = createContext<MapLibreMap | null>(null);

/** Sources and layers can be added only while this is true. */
export const IsStyleLoadedContext = createContext(false);
