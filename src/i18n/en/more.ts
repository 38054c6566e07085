export const more = {
  fleet: 'Fleet',
  you: 'You',
  Geofences: {
    title: 'Geofences',
    summary: 'Areas that raise enter and exit alerts',
  },
  Members: { title: 'Members', summary: 'Who can see this fleet' },
  Settings: { title: 'Settings', summary: 'Notifications, units and theme' },
  Support: { title: 'Support', summary: 'Write to us at any hour' },
};
