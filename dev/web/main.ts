import { createWebPlatform } from '../../src/platform/web';
import { createWebMapSurface } from '../../src/platform/web/map';
import { renderApp } from '../../web/renderApp';
import { createOfflineBasemap } from '../basemap/style';

renderApp(
  createWebPlatform({
    MapSurface: createWebMapSurface(createOfflineBasemap(location.origin)),
  }),
);
