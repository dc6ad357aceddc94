import type { Session, User, UserUpdate } from '../../services/api/generated';
import type { InMemoryApi } from './inMemoryApi';

export interface InMemoryAccount {
  /** The user that every sign-in returns, whatever the credentials. */
  user: User;
  createSession: () => Session;
}

export function addAccountRoutes(api: InMemoryApi, user: User): InMemoryAccount {
  let sessionCount = 0;
  const account: InMemoryAccount = {
    user,
    createSession: () => {
      sessionCount += 1;
      return { token: `token-${sessionCount}`, user: account.user, passwordCleared: false };
    },
  };
  api.setHandler('POST /auth/signup', account.createSession);
  api.setHandler('POST /auth/signin', account.createSession);
  api.setHandler('POST /auth/code/verify', account.createSession);
  api.setResponse('POST /auth/code/request');
  api.setResponse('POST /auth/signout');
  api.setHandler('GET /me', () => account.user);
  api.setHandler<UserUpdate>('PATCH /me', ({ body }) => {
    account.user = { ...account.user, ...body, ...(body.avatarKey === '' && { avatarKey: null }) };
    return account.user;
  });
  api.setResponse('DELETE /me');
  api.setResponse('PUT /me/password');
  api.setResponse('GET /handle-availability', { available: true });
  return account;
}
