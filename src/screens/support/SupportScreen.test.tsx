import { screen } from '@testing-library/react-native';
import {
  createServer,
  enterText,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import type { Ticket } from '../../api/tickets';

async function fillTicketForm() {
  const server = createServer();
  const tickets: Ticket[] = [];
  server.handle('get', '/tickets', () => ({ results: tickets, next: null }));
  server.handle('post', '/tickets', ({ body }) => {
    tickets.push({
      ...body,
      number: 1001,
      status: 'open',
      createdAt: '2026-01-01T00:00:00Z',
    });
    return tickets[0]!;
  });
  await renderApp({ server, path: 'support' });
  await pressControl('Contact support');
  await enterText('Subject', 'Tracker is silent');
  await enterText('Message', 'Van 3 has sent nothing.');
  return server;
}

test('a sent message returns its ticket number', async () => {
  await fillTicketForm();

  await pressControl('Send message');

  expect(await screen.findByText('Ticket 1001 is open')).toBeOnTheScreen();
});

test('a new ticket is listed with its status', async () => {
  await fillTicketForm();
  await pressControl('Send message');

  await pressControl('Done');

  expect(
    await screen.findByRole('button', { name: /Tracker is silent/ }),
  ).toHaveTextContent(/Open/);
});

test('a failed send keeps the message', async () => {
  const server = await fillTicketForm();
  server.fail('post', '/tickets', 503);

  await pressControl('Send message');

  await screen.findByText('Milepost is having trouble. Try again in a moment.');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'Van 3 has sent nothing.',
  );
});

test('leaving with an unsent message asks first', async () => {
  await fillTicketForm();

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
