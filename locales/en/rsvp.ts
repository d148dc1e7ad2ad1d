export const rsvp = {
  status: {
    yes: 'Yes',
    yes_funeral: 'Yes',
    maybe: 'Maybe',
    no: 'No',
    no_funeral: 'No',
  },
  comingAlone: 'Just you',
  addGuests: 'Add guests',
  changeDetails: 'Change',
  detailsTitle: 'Your reply',
  additionalGuests: 'Accompanying guests',
  guestCount: '{{guestCount}}',
  withGuests_one: 'With {{count}} guest',
  withGuests_other: 'With {{count}} guests',
  side: { label: 'Whose guest?', groom: 'Groom’s side', bride: 'Bride’s side' },
  meal: { label: 'Staying for the meal?', yes: 'Meal', no: 'No meal' },
} as const;
