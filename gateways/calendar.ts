// Unlike `addEventWithForm` in the main entry point, this form needs no access to calendars.
import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarGateway } from '@/types/gateways';

export const calendarGateway: CalendarGateway = {
  async addEvent({ startAt, endAt, ...details }) {
    const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
    const { action } = await createEventInCalendarAsync({
      ...details,
      startDate: startAt,
      endDate: endAt,
    });
    return action === CalendarDialogResultActions.saved ? 'saved' : 'closed';
  },
};
