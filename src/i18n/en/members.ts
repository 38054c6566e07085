export const members = {
  title: 'Members',
  groups: {
    owner_one: '{{count}} owner',
    owner_other: '{{count}} owners',
    member_one: '{{count}} member',
    member_other: '{{count}} members',
  },
  you: '{{name}} (you)',
  saving: 'Saving',
  role: 'Role',
  roles: { owner: 'Owner', member: 'Member' },
  roleDescriptions: {
    owner:
      'Sees everything, and manages vehicles, geofences, members and the fleet itself.',
    member:
      'Sees the map, history and reports. Acknowledges alerts, and logs fuel and maintenance.',
  },
  roleChanged: {
    owner: '{{name}} is now an owner',
    member: '{{name}} is now a member',
  },
  promote: {
    title: 'Make {{name}} an owner?',
    message:
      'They will be able to change or delete {{fleet}}, and to remove other owners.',
    confirm: 'Make owner',
  },
  stepDown: {
    title: 'Become a member?',
    message:
      'You will no longer manage {{fleet}}. Only another owner can undo this.',
    confirm: 'Become a member',
  },
  soleOwner:
    'You are the only owner. To leave or step down, make someone else an owner first.',
  remove: {
    action: 'Remove from fleet',
    title: 'Remove {{name}}?',
    message: 'They lose access to {{fleet}} and its alerts at once.',
    confirm: 'Remove',
    done: '{{name}} was removed',
  },
  leave: {
    action: 'Leave fleet',
    title: 'Leave {{fleet}}?',
    message:
      'You lose access to its vehicles and alerts. To return, you need a new invite.',
    confirm: 'Leave',
    done: 'You left {{fleet}}',
  },
  invites: {
    title: 'Pending invites',
    emptyTitle: 'Just you so far',
    emptyAction: 'Invite a colleague',
    emptyMessage:
      'Invite a dispatcher or manager to share the live map, alerts and reports.',
    statuses: {
      queued: 'Sending',
      retrying: 'Delayed',
      sent: 'Invited',
      failed: 'Not delivered',
      expired: 'Expired',
    },
    explanations: {
      queued: 'The e-mail is on its way.',
      retrying: 'The e-mail hasn’t gone out yet. We keep trying for a day.',
      sent: 'They can accept until {{date}}.',
      failed:
        'The e-mail couldn’t be delivered. Check the address, or resend it.',
      expired: 'This invite expired on {{date}}. Resend it to renew it.',
    },
    resend: 'Resend invite',
    sent: 'Invite sent to {{email}}',
    revoke: {
      action: 'Revoke invite',
      title: 'Revoke this invite?',
      message: '{{email}} will no longer be able to join.',
      confirm: 'Revoke',
      done: 'Invite revoked',
    },
  },
  invite: {
    title: 'Invite someone',
    email: 'E-mail',
    emailPlaceholder: 'colleague@example.com',
    emailHint: 'They get a link to join, and need no account yet.',
    submit: 'Send invite',
    verifyTitle: 'First, verify your e-mail',
  },
};
