import { screen } from '@testing-library/react-native';
import { renderApp, type RenderedApp } from '../../dev/testing/renderApp';

async function submitSignUp({ user }: RenderedApp, password = 'correct horse') {
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', { name: 'Create account' }));
}

function renderSignUp() {
  return renderApp({
    user: null,
    route: { name: 'SignUp', params: { email: 'robin@example.com' } },
  });
}

function renderProfileSetup() {
  return renderApp({ user: { handle: null, displayName: null } });
}

async function submitProfile({ user }: RenderedApp, handle = 'slow_pour') {
  await user.paste(screen.getByLabelText('Display name'), ' Slow Pour ');
  await user.paste(screen.getByLabelText('Handle'), handle);
  await user.press(screen.getByRole('button', { name: 'Open my logbook' }));
}

describe('Sign up', () => {
  test('starts with the address that was typed on Sign in', async () => {
    const { user } = await renderApp({ user: null });
    await user.paste(screen.getByLabelText('E-mail'), 'robin@example.com');

    await user.press(screen.getByRole('button', { name: 'Create an account' }));

    expect(screen.getByRole('heading', { name: 'Start your logbook' })).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('robin@example.com');
  });

  test('a new account continues to Profile setup', async () => {
    const app = await renderSignUp();
    app.api.account.user.handle = null;

    await submitSignUp(app);

    expect(await screen.findByRole('heading', { name: 'Set up your profile' })).toBeOnTheScreen();
  });

  test('a short password gets a field error', async () => {
    const app = await renderSignUp();

    await submitSignUp(app, 'short');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Passwords have at least 8 characters.',
    );
  });

  test('a registered address gets a field error', async () => {
    const app = await renderSignUp();
    app.api.failNextRequest('POST /auth/signup', { status: 409, code: 'email_taken' });

    await submitSignUp(app);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'That e-mail already has an account.',
    );
  });
});

describe('Profile setup', () => {
  test('saves the trimmed names and opens Logbook', async () => {
    const app = await renderProfileSetup();

    await submitProfile(app);

    expect(await screen.findByRole('heading', { name: 'Logbook' })).toBeOnTheScreen();
    expect(app.api.account.user).toMatchObject({ displayName: 'Slow Pour', handle: 'slow_pour' });
  });

  test('marks a free handle as available before saving', async () => {
    const { user } = await renderProfileSetup();

    await user.paste(screen.getByLabelText('Handle'), 'slow_pour');

    expect(await screen.findByRole('img', { name: 'Available' })).toBeOnTheScreen();
  });

  test('reports a taken handle before saving', async () => {
    const { user, api } = await renderProfileSetup();
    api.setResponse('GET /handle-availability', { available: false });

    await user.paste(screen.getByLabelText('Handle'), 'slow_pour');

    expect(await screen.findByRole('alert')).toHaveTextContent('That handle is taken.');
  });

  test('a failed handle check does not prevent saving', async () => {
    const app = await renderProfileSetup();
    app.api.failRequests('GET /handle-availability');

    await submitProfile(app);

    expect(await screen.findByRole('heading', { name: 'Logbook' })).toBeOnTheScreen();
  });

  test('a handle with other characters gets a field error', async () => {
    const app = await renderProfileSetup();

    await submitProfile(app, 'slow pour');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Use only letters/);
  });

  test('a failed avatar upload keeps the photo for Retry', async () => {
    const app = await renderProfileSetup();
    app.api.failNextRequest('POST /media', 'timeout');
    await app.user.press(screen.getByRole('button', { name: 'Add a photo' }));
    await submitProfile(app);

    await app.user.press(await screen.findByRole('button', { name: 'Retry' }));

    await screen.findByRole('heading', { name: 'Logbook' });
    expect(app.api.account.user.avatarKey).toBe('media-1');
  });

  test('Retry after a failed save does not upload the avatar again', async () => {
    const app = await renderProfileSetup();
    app.api.failNextRequest('PATCH /me');
    await app.user.press(screen.getByRole('button', { name: 'Add a photo' }));
    await submitProfile(app);

    await app.user.press(await screen.findByRole('button', { name: 'Retry' }));

    await screen.findByRole('heading', { name: 'Logbook' });
    expect(app.api.listRequests('POST /media')).toHaveLength(1);
  });

  test('an unreadable photo shows an error', async () => {
    const { user, platform } = await renderProfileSetup();
    platform.imageResizer.resizePhoto.mockRejectedValue(new Error('image decoding failed'));

    await user.press(screen.getByRole('button', { name: 'Add a photo' }));

    expect(await screen.findByText(/That photo can't be read/)).toBeOnTheScreen();
  });
});

describe('Guidelines', () => {
  test("show the server's contact address", async () => {
    const { user, api } = await renderProfileSetup();
    api.setResponse('GET /contact', { email: 'team@example.com' });

    await user.press(screen.getByRole('button', { name: /Community guidelines/ }));

    expect(await screen.findByText('team@example.com')).toBeOnTheScreen();
  });

  test('Retry loads the contact address after a failure', async () => {
    const { user, api } = await renderProfileSetup();
    api.setResponse('GET /contact', { email: 'team@example.com' });
    api.failNextRequest('GET /contact');
    await user.press(screen.getByRole('button', { name: /Community guidelines/ }));

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('team@example.com')).toBeOnTheScreen();
  });
});
