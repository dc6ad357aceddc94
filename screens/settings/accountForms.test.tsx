import { screen } from '@testing-library/react-native';
import { createTestPlatform } from '../../dev/testing/createTestPlatform';
import { renderApp, type RenderedApp } from '../../dev/testing/renderApp';

describe('Edit profile', () => {
  test('Settings shows the saved name', async () => {
    const { user } = await renderApp({ route: { name: 'Settings' } });
    await user.press(screen.getByRole('button', { name: /Edit profile/ }));
    await user.paste(screen.getByLabelText('Display name'), 'Slow Pour');

    await user.press(screen.getByRole('button', { name: 'Save profile' }));

    expect(await screen.findByRole('button', { name: /Slow Pour/ })).toBeOnTheScreen();
  });

  test('leaving the form keeps what was typed', async () => {
    const { user } = await renderApp({ route: { name: 'Settings' } });
    await user.press(screen.getByRole('button', { name: /Edit profile/ }));
    await user.paste(screen.getByLabelText('Display name'), 'Slow Pour');
    await user.press(screen.getByRole('button', { name: 'Back' }));

    await user.press(screen.getByRole('button', { name: /Edit profile/ }));

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Slow Pour');
  });

  test('saving without a photo change keeps the avatar', async () => {
    const { user, api } = await renderApp({
      route: { name: 'EditProfile' },
      user: { avatarKey: 'avatar-1' },
    });

    await user.press(screen.getByRole('button', { name: 'Save profile' }));

    await screen.findByText('Profile saved');
    expect(api.account.user.avatarKey).toBe('avatar-1');
  });

  test('Remove photo clears the avatar on save', async () => {
    const { user, api } = await renderApp({
      route: { name: 'EditProfile' },
      user: { avatarKey: 'avatar-1' },
    });
    await user.press(screen.getByRole('button', { name: 'Remove photo' }));

    await user.press(screen.getByRole('button', { name: 'Save profile' }));

    await screen.findByText('Profile saved');
    expect(api.account.user.avatarKey).toBeNull();
  });
});

describe('Change password', () => {
  const route = { name: 'ChangePassword' } as const;

  async function submitNewPassword({ user }: RenderedApp) {
    await user.paste(screen.getByLabelText('New password'), 'new password');
    await user.press(screen.getByRole('button', { name: 'Save password' }));
  }

  test('sends the current and the new password', async () => {
    const app = await renderApp({ route });
    await app.user.paste(screen.getByLabelText('Current password'), 'old password');

    await submitNewPassword(app);

    await screen.findByText('Password saved');
    expect(app.api.listRequests('PUT /me/password')[0]?.body).toEqual({
      currentPassword: 'old password',
      newPassword: 'new password',
    });
  });

  test('a wrong current password gets a field error', async () => {
    const app = await renderApp({ route });
    app.api.failNextRequest('PUT /me/password', {
      status: 422,
      code: 'validation_failed',
      fields: [{ field: 'currentPassword', code: 'invalid', message: 'currentPassword is wrong' }],
    });
    await app.user.paste(screen.getByLabelText('Current password'), 'wrong password');

    await submitNewPassword(app);

    expect(await screen.findByRole('alert')).toHaveTextContent("That isn't your current password.");
  });

  test('an account without a password sends only the new one', async () => {
    const app = await renderApp({ route, user: { hasPassword: false } });

    await submitNewPassword(app);

    await screen.findByText('Password saved');
    expect(app.api.listRequests('PUT /me/password')[0]?.body).toEqual({
      newPassword: 'new password',
    });
  });
});

describe('Delete account', () => {
  const route = { name: 'DeleteAccount' } as const;

  async function confirmDeletion({ user }: RenderedApp) {
    await user.paste(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
    await user.press(screen.getByRole('button', { name: 'Delete my account' }));
  }

  test('is disabled until the whole keyword is typed', async () => {
    const { user } = await renderApp({ route });

    await user.paste(screen.getByLabelText('Type DELETE to confirm'), 'DELET');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('deletes the account and returns to Sign in', async () => {
    const app = await renderApp({ route });

    await confirmDeletion(app);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(app.api.listRequests('DELETE /me')).toHaveLength(1);
  });

  test('keeps the session while offline', async () => {
    const app = await renderApp({ route, platform: createTestPlatform({ isOnline: false }) });

    await confirmDeletion(app);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(await app.platform.tokenStore.loadToken()).not.toBeNull();
  });
});
