export const liveMap = {
  fitAll: 'Fit all vehicles',
  showGeofences: 'Show geofences',
  hideGeofences: 'Hide geofences',
  showMyLocation: 'Show my location',
  myLocation: 'My location',
  location: {
    denied:
      'Location access is off. Allow it in your device’s settings to see yourself on the map.',
    unavailable: 'Your location isn’t available right now.',
  },
  emptyTitle: 'No vehicles yet',
  emptyMessage:
    'Add a vehicle and connect its tracker. It appears here with its first position.',
  emptyMemberMessage:
    'Vehicles appear here once an owner of the fleet adds them.',
};
