import type { StyleSpecification } from 'maplibre-gl';
import type { GetBasemapStyle } from '../../map';

const STYLE_IDS = { light: 'streets-v12', dark: 'dark-v11' };
const ATTRIBUTION = [
  '<a href="https://www.mapbox.com/about/maps" target="_blank">© Mapbox</a>',
  '<a href="https://www.openstreetmap.org/copyright" target="_blank">© OpenStreetMap</a>',
  '<a href="https://apps.mapbox.com/feedback/" target="_blank">Improve this map</a>',
].join(' ');

/** Uses Mapbox's Static Tiles API. Without `accessToken` the basemap is blank. */
export function createMapboxBasemap(
  accessToken: string | undefined,
): GetBasemapStyle {
  return (colorScheme): StyleSpecification => {
    if (!accessToken) {
      return { version: 8, sources: {}, layers: [] };
    }
    const tileUrl = `https://api.mapbox.com/styles/v1/mapbox/${STYLE_IDS[colorScheme]}/tiles/512/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(accessToken)}`;
    return {
      version: 8,
      sources: {
        basemap: { type: 'raster', tiles: [tileUrl], attribution: ATTRIBUTION },
      },
      layers: [{ id: 'basemap', type: 'raster', source: 'basemap' }],
    };
  };
}
