export const account = {
  title: 'Account',
  verified: 'Verified',
  unverified: 'Not verified',
  name: 'Your name',
  nameHint: 'Shown to the other people in your fleets.',
  saveName: 'Save name',
  nameSaved: 'Name saved',
  security: 'Security',
  verify: {
    title: 'Verify your e-mail',
    banner: 'Verify your address to get alerts by e-mail.',
    bannerAction: 'Verify',
    heading: 'Check your inbox',
    message: 'Enter the 6-digit code that we sent to {{email}}.',
    submit: 'Verify e-mail',
    done: 'E-mail verified',
    doneMessage: 'Alerts and invites can reach you at {{email}}.',
  },
  password: {
    title: 'Change password',
    summary: 'Signs out your other devices',
    current: 'Current password',
    done: 'Password changed',
  },
  delete: {
    title: 'Delete account',
    summary: 'Permanently removes your account',
    warning:
      'This deletes your account, preferences and support tickets, and takes you out of every fleet. It can’t be undone.',
    ownerNote:
      'If you are a fleet’s only owner, first make someone else an owner in Members, or delete the fleet in Fleet settings.',
    passwordHint: 'Enter your password to confirm that it’s you.',
    confirmTitle: 'Delete your account?',
    confirmMessage: '{{email}} will no longer be able to sign in.',
    confirm: 'Delete permanently',
    done: 'Your account was deleted',
  },
};
