export const fleets = {
  createTitle: 'Create your fleet',
  createSubtitle:
    'A fleet holds your vehicles and the people who can see them.',
  create: 'Create fleet',
  name: 'Fleet name',
  namePlaceholder: 'Your company or family',
  timeZone: 'Time zone',
  timeZoneHint: 'Days, schedules and reports follow this time zone.',
  unit: 'Distance unit',
  units: { km: 'Kilometres', mi: 'Miles' },
};
