import { fireEventAsync, screen } from '@testing-library/react-native';
import { createTestApi } from '../../dev/api/createTestApi';
import { UNAUTHENTICATED } from '../../dev/api/inMemoryApi';
import { renderApp, type RenderedApp } from '../../dev/testing/renderApp';

const EMAIL = 'robin@example.com';
const PASSWORD = 'correct horse';

async function submitCredentials({ user }: RenderedApp, email = EMAIL) {
  await user.paste(screen.getByLabelText('E-mail'), email);
  await user.paste(screen.getByLabelText('Password'), PASSWORD);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

function renderCodeEntry(purpose: 'signIn' | 'resetPassword') {
  return renderApp({ user: null, route: { name: 'CodeEntry', params: { email: EMAIL, purpose } } });
}

function enterCode(code: string) {
  return fireEventAsync.changeText(screen.getByLabelText('Code'), code);
}

async function renderNewPassword() {
  const app = await renderCodeEntry('resetPassword');
  await enterCode('123456');
  await app.user.paste(await screen.findByLabelText('New password'), PASSWORD);
  return app;
}

describe('password sign-in', () => {
  test('sends the normalized address and opens Logbook', async () => {
    const app = await renderApp({ user: null });

    await submitCredentials(app, ' Robin@Example.com ');

    expect(await screen.findByRole('heading', { name: 'Logbook' })).toBeOnTheScreen();
    expect(app.api.listRequests('POST /auth/signin')).toMatchObject([
      { body: { email: EMAIL, password: PASSWORD } },
    ]);
  });

  test('a malformed address gets a field error and no request', async () => {
    const app = await renderApp({ user: null });

    await submitCredentials(app, 'robin');

    expect(await screen.findByText('Enter an address like you@example.com.')).toBeOnTheScreen();
    expect(app.api.listRequests('POST /auth/signin')).toEqual([]);
  });

  test('wrong credentials show an error', async () => {
    const app = await renderApp({ user: null });
    app.api.failNextRequest('POST /auth/signin', { status: 401, code: 'invalid_credentials' });

    await submitCredentials(app);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      "That e-mail and password don't match.",
    );
  });

  test('a rate limit says when to try again', async () => {
    const app = await renderApp({ user: null });
    app.api.failNextRequest('POST /auth/signin', {
      status: 429,
      code: 'rate_limited',
      retryAfterSec: 720,
    });

    await submitCredentials(app);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Try again in 12 minutes/);
  });

  test.each([
    { description: 'a network error', failure: 'network' },
    { description: 'a server error', failure: { status: 500, code: 'internal_error' } },
  ] as const)('Retry after $description resends what was typed', async ({ failure }) => {
    const app = await renderApp({ user: null });
    app.api.failNextRequest('POST /auth/signin', failure);
    await submitCredentials(app);

    await app.user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('heading', { name: 'Logbook' })).toBeOnTheScreen();
  });

  test('the reveal button shows the password', async () => {
    const { user } = await renderApp({ user: null });

    await user.press(screen.getByRole('button', { name: 'Show characters' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('an expired session returns to Sign in with an explanation', async () => {
    const api = createTestApi();
    api.failRequests('POST /brews/sync', UNAUTHENTICATED);

    await renderApp({ api });

    expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
  });
});

describe('code sign-in', () => {
  test('a code request needs the address but not the password', async () => {
    const { user } = await renderApp({ user: null });

    await user.press(screen.getByRole('button', { name: 'E-mail me a code' }));

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter your e-mail address.');
  });

  test('Retry after a failed code request keeps its purpose', async () => {
    const { user, api } = await renderApp({ user: null });
    api.failNextRequest('POST /auth/code/request', 'network');
    await user.paste(screen.getByLabelText('E-mail'), EMAIL);
    await user.press(screen.getByRole('button', { name: 'Forgot your password?' }));

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText(/to choose a new password/)).toBeOnTheScreen();
  });

  test('a complete code is submitted without a press', async () => {
    const { api } = await renderCodeEntry('signIn');

    await enterCode('012 345');

    expect(await screen.findByRole('heading', { name: 'Logbook' })).toBeOnTheScreen();
    expect(api.listRequests('POST /auth/code/verify')).toMatchObject([
      { body: { email: EMAIL, code: '012345' } },
    ]);
  });

  test('a wrong code shows an error and is cleared', async () => {
    const { api } = await renderCodeEntry('signIn');
    api.failNextRequest('POST /auth/code/verify', { status: 401, code: 'invalid_code' });

    await enterCode('123456');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'That code is wrong or has expired.',
    );
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  });

  test('a new code cannot be requested immediately', async () => {
    await renderCodeEntry('signIn');

    expect(screen.getByRole('button', { name: /Send a new code in \d+ s/ })).toBeDisabled();
  });

  test('a sign-in that cleared the password asks for a new one', async () => {
    const { api } = await renderCodeEntry('signIn');
    api.account.user.hasPassword = false;
    api.setResponse('POST /auth/code/verify', {
      ...api.account.createSession(),
      passwordCleared: true,
    });

    await enterCode('123456');

    expect(await screen.findByRole('heading', { name: 'Choose a new password' })).toBeOnTheScreen();
  });
});

describe('forgotten password', () => {
  test('saving the new password opens Logbook', async () => {
    const { user, api } = await renderNewPassword();

    await user.press(screen.getByRole('button', { name: 'Save password' }));

    expect(await screen.findByRole('heading', { name: 'Logbook' })).toBeOnTheScreen();
    expect(api.listRequests('PUT /me/password')[0]?.body).toEqual({ newPassword: PASSWORD });
  });

  test('Not now opens Logbook and leaves the password unchanged', async () => {
    const { user, api } = await renderNewPassword();

    await user.press(screen.getByRole('button', { name: 'Not now' }));

    expect(await screen.findByRole('heading', { name: 'Logbook' })).toBeOnTheScreen();
    expect(api.listRequests('PUT /me/password')).toEqual([]);
  });

  test('a code sign-in that is too old to set a password says so', async () => {
    const { user, api } = await renderNewPassword();
    api.failNextRequest('PUT /me/password', {
      status: 422,
      code: 'validation_failed',
      fields: [
        { field: 'currentPassword', code: 'required', message: 'currentPassword is required' },
      ],
    });

    await user.press(screen.getByRole('button', { name: 'Save password' }));

    expect(await screen.findByText(/Your code has expired/)).toBeOnTheScreen();
  });
});
