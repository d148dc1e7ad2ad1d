export const eventDetail = {
  standard: {
    hostedBy: 'Hosted by {{hostName}}',
    hostedByYou: 'You are hosting',
    cancelled: 'This event has been cancelled.',
  },
  funeral: {
    hostedBy: 'Notice from {{hostName}}',
    hostedByYou: 'You posted this notice',
    cancelled: 'This notice has been withdrawn.',
  },
  verified: 'verified number',
  notVerified: 'number not verified',
  hostActions: { insights: 'Insights', edit: 'Edit', invite: 'Invite', invite_funeral: 'Notify' },
  place: {
    openInMaps: 'Open in maps',
    copy: 'Copy place',
    mapApps: { naver: 'Naver Map', kakao: 'KakaoMap', tmap: 'TMAP', google: 'Google Maps' },
  },
  meeting: { join: 'Join meeting', noLink: 'No meeting link' },
  menu: {
    duplicate: 'Duplicate',
    keepEvent: 'Keep event',
    keepEvent_funeral: 'Keep notice',
    cancel: {
      label: 'Cancel event',
      title: 'Cancel this event?',
      message:
        'It stays visible, marked as cancelled. Replies close and reminders stop. This can’t be undone.',
      label_funeral: 'Withdraw notice',
      title_funeral: 'Withdraw this notice?',
      message_funeral:
        'It stays visible, marked as withdrawn. Replies close and reminders stop. This can’t be undone.',
    },
    delete: {
      label: 'Delete event',
      title: 'Delete this event?',
      message:
        'It disappears for everyone, with its replies and guestbook. Your gift records stay. This can’t be undone.',
      done: 'Event deleted',
      label_funeral: 'Delete notice',
      title_funeral: 'Delete this notice?',
      message_funeral:
        'It disappears for everyone, with its replies and condolences. Your gift records stay. This can’t be undone.',
      done_funeral: 'Notice deleted',
    },
  },
  reach: {
    title_one: 'Shared with {{count, number}} member',
    title_other: 'Shared with {{count, number}} members',
    saved: 'Saved',
    nextSteps: {
      shared: 'Reach everyone else by text or with a link.',
      noMembers: 'No members can see it yet. Reach people by text or with a link.',
      private: 'Only you can see it.',
    },
    recipientSummary: '{{sharedCount, number}} of {{totalCount, number}} reached',
    dismiss: 'Dismiss',
  },
  shareResults: {
    title: 'Chosen people',
    unknownContact: 'Not in your contacts',
    shared: { label: 'Shared', description: 'Sees it in the app' },
    blocked: { label: 'Blocked', description: 'You blocked this person' },
    not_member: { label: 'Non-member', description: 'Invite by text or send a link' },
  },
  unavailable: {
    title: 'This event is no longer available',
    message: 'The host may have deleted it or changed who can see it.',
    openHome: 'See upcoming events',
  },
} as const;
