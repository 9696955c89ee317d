// Only the legacy entry opens the phone's own form without asking to read the user's calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_NEEDING_NO_PERMISSION = 17;

/**
 * Opens the phone's form for a new event, filled in.
 * @param {import('#domain/basics/calendar-file.js').CalendarEvent} event
 */
export async function addToCalendar({ title, location, notes, startDate, endDate }) {
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_NEEDING_NO_PERMISSION) {
    await requestCalendarPermissionsAsync();
  }
  await createEventInCalendarAsync({ title, location, notes, startDate, endDate });
}
