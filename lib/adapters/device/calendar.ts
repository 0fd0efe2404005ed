import { parseISO, setHours } from 'date-fns';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Calendar } from '../types';

/** The event dialog needs no permission on Android, or on iOS from version 17. */
function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
}

export const calendar: Calendar = {
  async openEventDialog({ title, notes, date }) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }

    // Calendar apps read an all-day event's instant in UTC or in local time. Noon is the same day in both.
    const noon = setHours(parseISO(date), 12);
    const { action } = await createEventInCalendarAsync({
      title,
      notes,
      allDay: true,
      startDate: noon,
      endDate: noon,
    });
    return action === 'canceled' || action === 'deleted' ? 'cancelled' : 'possiblySaved';
  },
};
