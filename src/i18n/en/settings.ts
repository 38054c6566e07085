export const settings = {
  title: 'Settings',
  notificationsSummary: 'Alert types, quiet hours and e-mail',
  fleetSummary: '{{city}} time · {{unit}}',
  units: {
    title: 'Your units',
    distance: 'Distance and speed',
    volume: 'Fuel volume',
    consumption: 'Fuel consumption',
    automatic: 'Automatic ({{unit}})',
    saved: 'Units saved',
    names: {
      km: 'Kilometres',
      mi: 'Miles',
      litre: 'Litres',
      us_gallon: 'US gallons',
      imperial_gallon: 'Imperial gallons',
      l_per_100km: 'Litres per 100 km',
      mpg: 'Miles per gallon',
    },
  },
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  credits: {
    title: 'Data credits',
    geoNames: { name: 'GeoNames', use: 'Town names, under CC BY 4.0' },
    openStreetMap: {
      name: '© OpenStreetMap contributors',
      use: 'Streets and addresses, under the ODbL',
    },
    mapbox: { name: '© Mapbox', use: 'Map tiles' },
  },
  version: 'Milepost {{version}}',
};
