export const map = {
  label: 'Map',
  previewLabel: 'Map preview',
  unavailable: 'The map can’t be shown on this device.',
  cluster: '{{count, number}} vehicles, zoom in',
  expandSheet: 'Expand panel',
  shrinkSheet: 'Shrink panel',
  connection: {
    live: 'Live',
    reconnecting: 'Reconnecting',
    offline: 'No connection',
  },
};
