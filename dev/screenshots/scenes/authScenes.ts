import { replaceFields, respondWithError, respondWithJson } from '../responders';
import { buildRoute, buildTabRoute, type SceneTable } from '../scene';
import { getSession } from '../seedRecords';
import { fillField, pressControl, waitForText } from '../steps';

const EMAIL = 'you@example.com';

const signIn = { login: null };
const signUp = { login: null, route: buildRoute('SignUp') };
const codeEntry = {
  login: null,
  route: buildRoute('CodeEntry', { email: EMAIL, purpose: 'resetPassword' }),
};
const profileSetup = {
  login: 'newcomer',
  skipsRestore: true,
  responses: { '/me': replaceFields({ handle: null, displayName: null }) },
};
const submitCredentials = [
  fillField('E-mail', EMAIL),
  fillField('Password', 'correct horse'),
  pressControl('Sign in'),
];
const enterCode = fillField('Code', '123456');

export const authScenes: SceneTable = {
  'sign-in': signIn,
  'sign-in-loading': { ...signIn, steps: submitCredentials },
  'sign-in-error': {
    ...signIn,
    responses: { '/auth/signin': respondWithError(401, 'invalid_credentials') },
    steps: submitCredentials,
  },
  'sign-in-offline': { ...signIn, isOffline: true, steps: submitCredentials },
  'sign-in-expired': {
    login: 'newcomer',
    route: buildTabRoute('Discover'),
    responses: { '/discover': respondWithError(401, 'unauthenticated') },
    steps: [waitForText('Your session has ended')],
  },

  'sign-up': signUp,
  'sign-up-invalid': { ...signUp, steps: [pressControl('Create account')] },

  code: { ...codeEntry, steps: [fillField('Code', '123')] },
  'code-longest': {
    login: null,
    route: buildRoute('CodeEntry', { email: EMAIL.padStart(254, 'espresso.'), purpose: 'signIn' }),
  },
  'code-error': {
    ...codeEntry,
    responses: { '/auth/code/verify': respondWithError(401, 'invalid_code') },
    steps: [enterCode],
  },
  'new-password': {
    ...codeEntry,
    responses: {
      '/auth/code/verify': async route => respondWithJson(await getSession('newcomer'))(route),
    },
    steps: [enterCode, waitForText('Save password')],
  },

  'profile-setup': profileSetup,
  'profile-setup-invalid': {
    ...profileSetup,
    steps: [fillField('Display name', 'Maya'), fillField('Handle', 'maya'), waitForText('taken')],
  },
};
