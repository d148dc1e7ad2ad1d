export const calendar = {
  showCalendar: 'Show calendar',
  showList: 'Show list',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  /** One character per day, from Sunday. */
  weekdayInitials: 'SMTWTFS',
  lunarDate: 'lunar {{month}}/{{day}}',
  leapLunarDate: 'lunar leap {{month}}/{{day}}',
  shortLunarDate: 'L {{month}}/{{day}}',
  shortLeapLunarDate: 'L {{month}}*/{{day}}',
  eventCount_one: '{{count}} event',
  eventCount_other: '{{count}} events',
  emptyDay: 'No events on this day.',
  addEvent: 'Add an event',
  search: {
    title: 'Search',
    placeholder: 'Title, place or host',
    promptTitle: 'When was that again?',
    promptMessage: 'Search your own events, your invitations and events from contacts.',
    emptyTitle: 'No events match “{{text}}”',
    emptyMessage: 'Check the spelling, or try fewer words.',
  },
  deviceCalendar: {
    add: 'Add to calendar',
    saved: 'Added to your calendar',
    denied: 'Allow calendar access to add this event.',
  },
} as const;
