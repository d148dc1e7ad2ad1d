export const passwordReset = {
  link: 'Forgot password?',
  newPassword: 'New password',
  submit: 'Reset password',
  start: {
    title: 'Reset your password',
    message: 'Enter your username and the number you verified, and we’ll text you a code.',
    alternative: 'Forgot your username, or can’t get texts?',
  },
  reset: {
    title: 'Choose a new password',
    codeRequired: 'Enter all 6 digits.',
    wrongCode: 'The code or the username “{{username}}” is incorrect.',
    done: 'Your password has been reset',
  },
  recover: {
    title: 'Use a recovery code',
    message: 'Enter the code you saved from Settings, and choose a new password.',
    code: 'Recovery code',
    codeRequired: 'Enter your recovery code.',
    done: 'Signed in as {{username}}. Create a new recovery code in Settings.',
  },
} as const;
