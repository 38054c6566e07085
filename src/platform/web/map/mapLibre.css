.map-surface,
.map-surface > .maplibregl-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map-surface .maplibregl-ctrl-bottom-right {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 4px;
  right: var(--attribution-right);
  bottom: var(--attribution-bottom);
  left: var(--attribution-left);
}

.map-surface .mapbox-logo {
  display: flex;
  align-items: center;
  min-height: 24px;
  margin-bottom: -4px;
  pointer-events: auto;
}

.map-surface .maplibregl-ctrl.maplibregl-ctrl-attrib {
  border-radius: 8px;
  background: rgb(255 255 255 / 80%);
  color: #4a4a4a;
  font:
    12px/16px Poppins-Regular,
    sans-serif;
}

.map-surface[data-color-scheme='dark'] .maplibregl-ctrl.maplibregl-ctrl-attrib {
  background: rgb(21 19 20 / 80%);
  color: #b8b8b8;
}

.map-surface .maplibregl-ctrl-attrib .maplibregl-ctrl-attrib-inner > * {
  color: inherit;
  white-space: nowrap;
}

/* The logo and the attribution share one line on the narrowest phones. */
@media (width < 360px) {
  .map-surface .mapbox-logo img {
    width: 72px;
    height: auto;
  }

  .map-surface .maplibregl-ctrl.maplibregl-ctrl-attrib {
    font-size: 10px;
  }
}
