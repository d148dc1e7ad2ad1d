export const safety = {
  block: {
    action: 'Block {{name}}',
    title: 'Block {{name}}?',
    message:
      'You won’t see each other’s events, invitations or guestbook entries. We won’t tell them. You can unblock them in Settings.',
    confirm: 'Block',
    done: '{{name}} is blocked',
  },
  unblock: {
    action: 'Unblock',
    label: 'Unblock {{name}}',
    title: 'Unblock {{name}}?',
    message: 'You’ll see each other’s events, invitations and guestbook entries again.',
    done: '{{name}} is unblocked',
  },
  blockedPeople: {
    title: 'Blocked people',
    since: 'Since {{date}}',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage: 'To block someone, open the menu on their event, invitation or guestbook entry.',
  },
  report: {
    eventAction: 'Report event',
    entryAction: 'Report entry',
    title: 'What’s wrong?',
    message: 'Only Gibyeol sees your report. {{name}} won’t be told who sent it.',
    reasons: {
      fraud: 'Scam or impersonation',
      spam: 'Spam or advertising',
      abuse: 'Harassment or hate',
      other: 'Something else',
    },
    reasonRequired: 'Choose a reason.',
    fraudAdvice: 'If you’ve already sent money, call your bank and the police (112 in Korea) now.',
    details: 'Details (optional)',
    alsoBlock: 'Also block {{name}}',
    submit: 'Send report',
    sent: 'Thank you. We’ve received your report.',
  },
} as const;
