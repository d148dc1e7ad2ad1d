import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendarGateway } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  CalendarDialogResultActions: { saved: 'saved' },
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: async () => ({ granted: false }),
}));

const startAt = new Date('2030-05-18T03:30:00Z');
const endAt = new Date('2030-05-18T05:30:00Z');
const ENTRY = { title: 'Wedding', startAt, endAt, allDay: false };

function mockSystemVersion(version: string) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

describe('calendarGateway', () => {
  beforeEach(() => mockSystemVersion('17.0'));

  it('opens the prefilled form without calendar access', async () => {
    await calendarGateway.addEvent(ENTRY);

    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      title: 'Wedding',
      startDate: startAt,
      endDate: endAt,
      allDay: false,
    });
  });

  it.each([
    ['saved', 'saved'],
    ['canceled', 'closed'],
    ['done', 'closed'],
  ])('maps the action %s to %s', async (action, expected) => {
    jest.mocked(createEventInCalendarAsync).mockResolvedValueOnce({ action } as never);

    expect(await calendarGateway.addEvent(ENTRY)).toBe(expected);
  });

  it('needs the permission only on iOS 16', async () => {
    mockSystemVersion('16.4');

    expect(await calendarGateway.addEvent(ENTRY)).toBe(Platform.OS === 'ios' ? 'denied' : 'saved');
  });
});
