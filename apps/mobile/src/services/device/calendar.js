// The newer API opens this form only for an app that may read the calendar; the older one needs no such right.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_WITHOUT_ASKING = 17;

/** Opens the phone's own form for a new appointment, filled in. */
export async function addToCalendar({ title, startsAt, endsAt, location, notes }) {
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_WITHOUT_ASKING) {
    await requestCalendarPermissionsAsync();
  }
  await createEventInCalendarAsync({
    title,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
    location,
    notes,
  });
}
