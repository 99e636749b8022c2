import { getCalendars } from 'expo-localization';

/** The family's time zone is that of the device on which the parent uses the dashboard. */
export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
