import { getCalendars } from 'expo-localization';

const ISO_SUNDAY = 7;

/** `firstWeekday` is an ISO weekday. expo-localization numbers Sunday 1 and Monday 2. */
function getPreferences() {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    uses24HourClock: uses24hourClock === true,
    firstWeekday: firstWeekday > 1 ? firstWeekday - 1 : ISO_SUNDAY,
  };
}

export const localeService = { getPreferences };
