export const home = {
  title: 'Upcoming',
  tabs: { contacts: 'From contacts', invited: 'Invited', mine: 'Mine' },
  emptyTitle: 'No events yet – create one.',
  emptyMessages: {
    contacts: 'When someone in your contacts shares an event, it appears here.',
    invited: 'Invitations sent to your verified number appear here.',
    mine: 'A dinner, a birthday, a wedding.\nYou choose who sees it.',
  },
  past: {
    title: 'Past events',
    emptyTitle: 'No past events',
    emptyMessage: 'Events move here when they end, together with their guestbooks.',
  },
} as const;
