export const lightColors = {
  background: '#FFFFFF',
  surface: '#F0F0F0',
  surfaceHeader: '#EBEBEB',
  skeleton: '#F0F0F0',
  border: '#E4E4E7',
  controlBorder: '#808080',
  text: '#000000',
  textMuted: '#5C5C5C',
  accent: '#08820E',
  onAccent: '#FFFFFF',
  accentText: '#066B0B',
  accentSubtle: '#CEE8D7',
  danger: '#AB1E3E',
  onDanger: '#FFFFFF',
  dangerText: '#AB1E3E',
  moving: '#066B0B',
  idle: '#8A5300',
  parked: '#5C5C5C',
  offline: '#B42323',
  overspeed: '#A03F00',
  unauthorizedUse: '#B0166B',
  maintenanceDue: '#7A1FC4',
  geofenceEnter: '#0B57C2',
  geofenceExit: '#00687A',
  deviceOffline: '#B42323',
  onStatus: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#151314',
  surface: '#1B1A1B',
  surfaceHeader: '#171717',
  skeleton: '#2A292A',
  border: '#303030',
  controlBorder: '#737373',
  text: '#FFFFFF',
  textMuted: '#A3A3A3',
  accent: '#08820E',
  onAccent: '#FFFFFF',
  accentText: '#3AD04B',
  accentSubtle: '#232725',
  danger: '#AB1E3E',
  onDanger: '#FFFFFF',
  dangerText: '#FF7A93',
  moving: '#3AD04B',
  idle: '#FFB800',
  parked: '#A3A3A3',
  offline: '#FF6B6B',
  overspeed: '#FA8A2B',
  unauthorizedUse: '#FF7AC2',
  maintenanceDue: '#C58AFF',
  geofenceEnter: '#5CA8FF',
  geofenceExit: '#2CCBDD',
  deviceOffline: '#FF6B6B',
  onStatus: '#000000',
};

/** For map markers, dots and bars. Text and icons use the palettes above. */
export const markerColors = {
  moving: '#3AD04B',
  idle: '#FFB800',
  parked: '#A3A3A3',
  offline: '#FF5252',
  outline: '#151314',
};

export const BACKDROP_COLOR = '#00000099';

/** Returns a #RRGGBB colour at 12% opacity, the background of a badge. */
export function getTint(color: string): string {
  return `${color}1F`;
}
