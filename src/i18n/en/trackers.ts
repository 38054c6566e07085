export const trackers = {
  title: 'Connect tracker',
  question: 'What will track this vehicle?',
  kinds: { phone: 'Phone', hardware: 'Hardware', json: 'JSON' },
  copy: 'Copy {{label}}',
  copied: '{{label}} copied',
  deviceId: 'Device ID',
  localAddress:
    'This address works only on the computer that runs Milepost. Ask whoever runs it to set a public address.',
  badge: {
    waiting: 'Waiting',
    problem: 'Problem',
    connected: 'Connected',
  },
  openVehicle: 'Open vehicle',
  status: {
    waiting: {
      title: 'Waiting for the first position',
      message: 'It appears here as soon as the tracker reports.',
    },
    noGps: {
      title: 'Tracker found, waiting for GPS',
      message:
        'It reaches Milepost but has no position yet. Move it outdoors or near a window.',
    },
    connected: {
      title: 'Tracker connected',
      message: 'Last position: {{time}}',
    },
    silent: {
      title: 'The tracker has gone quiet',
      message:
        'Last position: {{time}}. Check its power and mobile data, or set it up again.',
    },
    clockAhead: {
      title: 'The tracker’s clock is ahead',
      message:
        'Its positions are dated {{difference}} in the future. Set it to automatic time, or to UTC.',
    },
    clockBehind: {
      title: 'The tracker’s clock may be behind',
      message:
        'Its latest position was {{difference}} old when it arrived. If that doesn’t clear in a few minutes, set it to automatic time, or to UTC.',
    },
    unknown_device: {
      title: 'The device ID doesn’t match',
      message:
        'The tracker reaches Milepost under another ID. Set its ID to {{deviceId}}, or edit the vehicle.',
    },
    invalid_coordinates: {
      title: 'The tracker has no GPS position',
      message:
        'It reaches Milepost, but its coordinates aren’t a real place. Move it outdoors and give it a minute.',
    },
    future_timestamp: {
      title: 'The tracker’s date is wrong',
      message:
        'Its positions are dated more than a day ahead, so they are refused. Set it to automatic date and time.',
    },
    expired_timestamp: {
      title: 'The tracker’s date is wrong',
      message:
        'Its positions are dated more than 13 months ago, so they are refused. Set it to automatic date and time.',
    },
    invalid_fix: {
      title: 'Milepost can’t read the tracker’s messages',
      message:
        'They arrive with the ID, time or position missing or in another format. Copy the settings again.',
    },
  },
  phone: {
    title: 'A phone that stays in the vehicle',
    install: 'Install the free Traccar Client app on that phone.',
    scan: 'In its Settings, tap the QR code button and scan this code.',
    start: 'Turn on tracking, and allow location all the time.',
    qrCode: 'QR code for Traccar Client',
    manualTitle: 'Or enter it by hand',
    serverUrl: 'Server URL',
    heartbeat:
      'Also set the stationary heartbeat to {{seconds}} seconds, so that a parked phone stays online.',
    otherAppsTitle: 'Other apps',
    osmAnd: 'OsmAnd web address',
    gpsLogger: 'GPSLogger custom URL',
  },
  hardware: {
    title: 'A GPS tracker, through Traccar',
    register:
      'Point the tracker at your Traccar server, and add it there with this device ID as its identifier.',
    configure:
      'Add these lines to Traccar’s conf/traccar.xml. Once is enough for the whole fleet.',
    configuration: 'Traccar configuration',
    restart: 'Restart Traccar.',
  },
  json: {
    title: 'Your own device or script',
    send: 'Post each position as JSON to this URL, with the key as a Bearer token.',
    url: 'URL',
    key: 'Key',
    test: 'To try it, run this command. It puts the vehicle at a sample position.',
    command: 'Example command',
    interval:
      'Report every 10 seconds while moving, and every 5 minutes while parked.',
  },
  rotate: {
    vehicle: {
      action: 'Replace this vehicle’s key',
      hint: 'Anyone who has the key can send positions for this vehicle.',
      title: 'Replace the key?',
      message:
        'The tracker stops reporting until you give it the new settings.',
    },
    fleet: {
      action: 'Replace the fleet’s key',
      hint: 'Anyone who has the key can send positions for any of your vehicles.',
      title: 'Replace the fleet’s key?',
      message:
        'Every tracker that reports through Traccar stops until you update its configuration.',
    },
    confirm: 'Replace key',
    done: 'Key replaced',
  },
};
