export const support = {
  title: 'Support',
  subtitle: 'Write to us at any hour',
  tickets: 'Your tickets',
  ticketNumber: 'Ticket {{number}}',
  statuses: { open: 'Open', closed: 'Closed' },
  emptyTitle: 'How can we help?',
  emptyMessage:
    'Ask about a tracker, an alert or your account. We answer by e-mail.',
  contact: 'Contact support',
  form: {
    subject: 'Subject',
    subjectPlaceholder: 'What is it about?',
    message: 'Message',
    messagePlaceholder: 'Tell us what happened, when, and to which vehicle.',
    replyHint: 'We answer at {{email}}.',
    submit: 'Send message',
  },
  sentTitle: 'Ticket {{number}} is open',
  sentMessage:
    'Your message is with our support team. We’ll answer at {{email}}.',
};
