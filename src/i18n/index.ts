import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { alerts } from './en/alerts';
import { auth } from './en/auth';
import { common } from './en/common';
import { fleets } from './en/fleets';
import { follow } from './en/follow';
import { fuel } from './en/fuel';
import { geofences } from './en/geofences';
import { history } from './en/history';
import { liveMap } from './en/liveMap';
import { maintenance } from './en/maintenance';
import { map } from './en/map';
import { members } from './en/members';
import { more } from './en/more';
import { notifications } from './en/notifications';
import { offline } from './en/offline';
import { reports } from './en/reports';
import { settings } from './en/settings';
import { support } from './en/support';
import { trackers } from './en/trackers';
import { vehicleImport } from './en/vehicleImport';
import { vehicles } from './en/vehicles';

const translation = {
  ...common,
  account,
  alerts,
  auth,
  fleets,
  follow,
  fuel,
  geofences,
  history,
  liveMap,
  maintenance,
  map,
  members,
  more,
  notifications,
  offline,
  reports,
  settings,
  support,
  trackers,
  vehicleImport,
  vehicles,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React renders strings as text, so escaping them again would show entities.
  interpolation: { escapeValue: false },
});
