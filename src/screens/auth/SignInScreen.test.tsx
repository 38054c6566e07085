import { screen } from '@testing-library/react-native';
import {
  createServer,
  createTokens,
  enterText,
  pressControl,
  renderApp,
} from '../../../dev/testing';

const EMAIL = 'owner@example.com';

async function submitCredentials(buttonName: string) {
  await enterText('E-mail', EMAIL);
  await enterText('Password', 'correct-horse-battery');
  await pressControl(buttonName);
}

async function openResetForm() {
  const server = createServer();
  server.handle('post', '/auth/forgot-password', () => {});
  server.handle('post', '/auth/reset-password', () =>
    createTokens(server.data.user),
  );
  await renderApp({ server, isSignedIn: false });
  await enterText('E-mail', EMAIL);
  await pressControl('Forgot password?');
  await pressControl('Send code');
  await enterText('Code', '123456');
  await enterText('New password', 'another-long-password');
  return server;
}

test('a refused sign-in shows the reason and keeps the input', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.fail('post', '/auth/login', 429, {
    code: 'throttled',
    message: 'Too many attempts.',
  });

  await submitCredentials('Sign in');

  await screen.findByText('Too many attempts.');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});

test('signing up leads to Create fleet', async () => {
  await renderApp({ server: createServer({ fleets: [] }), isSignedIn: false });
  await pressControl('Create an account');

  await submitCredentials('Create account');

  expect(
    await screen.findByRole('button', { name: 'Create fleet' }),
  ).toBeOnTheScreen();
});

test('a reset sends the address that was typed at sign-in', async () => {
  const server = await openResetForm();

  await pressControl('Save and sign in');

  await screen.findByRole('tab', { name: 'Map' });
  expect(server.listRequests('post', '/auth/reset-password')[0]?.body).toEqual({
    email: EMAIL,
    code: '123456',
    password: 'another-long-password',
  });
});

test('a wrong reset code is shown beside its field', async () => {
  const server = await openResetForm();
  server.fail('post', '/auth/reset-password', 422, {
    code: 'invalid',
    message: 'Wrong code.',
    fieldErrors: { code: ['Wrong code.'] },
  });

  await pressControl('Save and sign in');

  expect(await screen.findByHintText('Wrong code.')).toHaveDisplayValue(
    '123456',
  );
});

test('a reset link without an address asks for one', async () => {
  await renderApp({ path: 'reset-password', isSignedIn: false });

  expect(
    await screen.findByRole('button', { name: 'Send code' }),
  ).toBeOnTheScreen();
});
