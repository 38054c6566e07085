import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import type { Option } from '../../components';

export function getTimeZoneOption(name: string): Option {
  const [city = name, ...regions] = name
    .replaceAll('_', ' ')
    .split('/')
    .reverse();
  return {
    value: name,
    label: city,
    description: regions.join(', ') || undefined,
  };
}

/** `currentName` can be an alias that the list lacks, such as the device's Asia/Calcutta. */
export function listTimeZones(currentName: string): Option[] {
  return [...new Set([currentName, ...timeZoneNames, 'UTC'])].map(
    getTimeZoneOption,
  );
}
