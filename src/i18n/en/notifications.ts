export const notifications = {
  title: 'Notifications',
  subtitle: 'For you, in all of your fleets',
  saved: 'Notification settings saved',
  newAlerts_one: '{{count}} new alert',
  newAlerts_other: '{{count, number}} new alerts',
  moreAlerts_one: '{{count}} more alert',
  moreAlerts_other: '{{count, number}} more alerts',
  permission: {
    prompt: 'Get notified while Milepost is in the background.',
    request: 'Turn on',
    denied:
      'Notifications are off for Milepost. Alerts still appear in the Alerts tab.',
    deniedInBrowser:
      'This browser blocks notifications from Milepost. Allow them in its site settings. Alerts still appear in the Alerts tab.',
    unsupported:
      'This browser can’t show notifications. Alerts still appear in the Alerts tab.',
    openSettings: 'Settings',
  },
  typesTitle: 'Notify me about',
  typeHints: {
    overspeed: 'Driving over the speed limit',
    unauthorized_use: 'Use outside allowed hours',
    geofence_enter: 'Arriving in a geofence',
    geofence_exit: 'Leaving a geofence',
    device_offline: 'No signal for 15 minutes',
    maintenance_due: 'Service due soon or overdue',
  },
  quietHours: {
    title: 'Quiet hours',
    enable: 'Pause notifications daily',
    hint: 'Alerts still appear in the Alerts tab',
    start: 'From',
    end: 'Until',
    timeZoneHint: 'Times are in each fleet’s time zone.',
    equalTimes: 'The end must differ from the start.',
    exception: 'Allow unauthorized use alerts',
    exceptionHint: 'Notify me even in quiet hours',
  },
  email: {
    title: 'When Milepost is closed',
    enable: 'E-mail my alerts',
    hint: 'A closed app can’t show notifications. Alerts that you miss are e-mailed together, at most every 5 minutes. Unauthorized use is always e-mailed at once.',
  },
};
