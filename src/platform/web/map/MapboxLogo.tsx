/// <reference types="vite/client" />
import { use, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import logoUrl from '../../../../assets/mapbox/logo.svg';
import { MapLibreContext } from './MapLibreContext';

/** A control that MapLibre places before the text attribution. */
export function MapboxLogo() {
  const map = use(MapLibreContext);
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const control = { onAdd: () => element, onRemove: () => element.remove() };
    map?.addControl(control, 'bottom-right');
    return () => {
      map?.removeControl(control);
    };
  }, [map, element]);

  return createPortal(
    <a
      className="mapbox-logo"
      href="https://www.mapbox.com/"
      target="_blank"
      rel="noopener"
    >
      <img src={logoUrl} alt="Mapbox" width={88} height={23} />
    </a>,
    element,
  );
}
