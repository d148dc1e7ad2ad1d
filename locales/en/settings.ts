export const settings = {
  sections: {
    events: 'Events',
    account: 'Account',
    display: 'Display',
    privacy: 'Privacy and safety',
  },
  profile: {
    verified: 'Verified',
    unverified: 'Not verified',
    unverifiedMessage: 'Verify your number to share events, send invitations and reply.',
    verify: 'Verify number',
    changeNumber: 'Change number',
    editName: 'Change your name',
    numberMoved:
      'Another account verified your number on {{date}}. Your events and gift records are still here, but you can’t share or invite until you verify again.',
  },
  defaultReminder: 'Default reminder',
  contacts: {
    sync: 'Sync contacts',
    summary: '{{contactCount, number}} · {{time}}',
    noAccess: 'Allow access',
    done: 'Your contacts are up to date',
  },
  preferences: {
    language: 'Language',
    appearance: 'Appearance',
    system: 'Same as phone',
    light: 'Light',
    dark: 'Dark',
  },
  password: {
    title: 'Change password',
    message: 'Your other devices will be signed out.',
    current: 'Current password',
    recoveryCodeWarning: 'Your recovery code will stop working. Create a new one afterward.',
    submit: 'Save password',
    done: 'Your password has been changed',
  },
  recoveryCode: {
    title: 'Recovery code',
    exists: 'Created',
    missing: 'Not set',
    message:
      'This code gets you back in if you forget your password and can’t receive texts at your number. Enter your password to create one.',
    replacementWarning: 'Your current code stops working when you create a new one.',
    create: 'Create code',
    resultTitle: 'Save this code',
    resultMessage:
      'We can’t show it again. Keep it in a password manager or on paper. It works once.',
    secrecyWarning:
      'Anyone with this code can open your account. We never ask for it by call or text.',
    saved: 'I’ve saved it',
  },
  exportData: 'Download my data',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Reminders stop on this phone until you sign in again as “{{username}}”.',
    unsyncedGifts_one:
      '{{count, number}} gift change hasn’t synced. It stays on this phone and syncs when you sign in here again.',
    unsyncedGifts_other:
      '{{count, number}} gift changes haven’t synced. They stay on this phone and sync when you sign in here again.',
    noRecovery:
      'Without a verified number or a recovery code, you can’t reset a forgotten password.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message: 'All of this is deleted at once, and can’t be restored.',
    effects: {
      events: {
        title: 'Your events and photos',
        message: 'Guests of upcoming events are told, and your links stop working.',
      },
      gifts: { title: 'Your gift ledger', message: 'Other people keep their own records.' },
      profile: {
        title: 'Your profile',
        message: 'Your number, synced contacts, replies and guestbook entries.',
      },
    },
    submit: 'Delete permanently',
    done: 'Your account has been deleted',
  },
  version: 'Gibyeol version {{version}}',
} as const;
