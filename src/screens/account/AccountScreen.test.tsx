import { screen } from '@testing-library/react-native';
import {
  buildUser,
  createServer,
  enterText,
  pressControl,
  renderApp,
} from '../../../dev/testing';

async function submitDeletion() {
  await enterText('Password', 'correct-horse-battery');
  await pressControl('Delete account');
  await pressControl('Delete permanently');
}

test('a name is saved without surrounding spaces', async () => {
  const { server } = await renderApp({ path: 'account' });
  server.handle('patch', '/me', ({ body }) =>
    Object.assign(server.data.user, body),
  );
  await enterText('Your name', ' Dana ');

  await pressControl('Save name');

  await screen.findByText('Name saved');
  expect(server.data.user.displayName).toBe('Dana');
});

test('the banner leads an unverified user through verification', async () => {
  const server = createServer({ user: buildUser({ isEmailVerified: false }) });
  server.handle('post', '/auth/verify-email', () => {
    server.data.user.isEmailVerified = true;
  });
  await renderApp({ server, path: 'account' });
  await pressControl('Verify');
  await enterText('Code', '123456');

  await pressControl('Verify e-mail');

  expect(await screen.findByText('E-mail verified')).toBeOnTheScreen();
});

test('a wrong current password is shown beside its field', async () => {
  const { server } = await renderApp({ path: 'account/password' });
  server.fail('post', '/auth/change-password', 422, {
    code: 'invalid',
    message: 'Incorrect.',
    fieldErrors: { currentPassword: ['Incorrect.'] },
  });
  await enterText('Current password', 'wrong');
  await enterText('New password', 'another-long-password');

  await pressControl('Change password');

  expect(await screen.findByHintText('Incorrect.')).toHaveDisplayValue('wrong');
});

test('a sole owner is told why deletion failed', async () => {
  const { server } = await renderApp({ path: 'account/delete' });
  server.fail('post', '/auth/delete-account', 409, {
    code: 'sole_owner',
    message: 'Test fleet needs an owner.',
  });

  await submitDeletion();

  expect(
    await screen.findByText('Test fleet needs an owner.'),
  ).toBeOnTheScreen();
});

test('deleting the account returns to Sign in', async () => {
  const { server } = await renderApp({ path: 'account/delete' });
  server.handle('post', '/auth/delete-account', () => {});

  await submitDeletion();

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});
