import { replaceFields, respondWithError, stallRequest } from '../responders';
import { buildRemoteScenes, buildRoute, buildTabRoute, type SceneTable } from '../scene';
import type { SamplePost } from '../seedRecords';
import { pressControl } from '../steps';

const ownProfile = { route: buildTabRoute('Profile') };
const blockedUsers = { login: 'newcomer', route: buildRoute('BlockedUsers') };
const serverError = respondWithError(500, 'internal_error');
const showPosts = pressControl('Posts', 'tab');

export function buildProfileScenes({ author }: SamplePost): SceneTable {
  const user = { login: 'newcomer', route: buildRoute('UserProfile', { userId: author.id }) };
  const userPath = `/users/${author.id}`;

  return {
    profile: ownProfile,
    'profile-posts': { ...ownProfile, steps: [showPosts] },
    'profile-empty': { ...ownProfile, login: 'newcomer' },
    'profile-posts-empty': { ...ownProfile, login: 'newcomer', steps: [showPosts] },
    'profile-offline': { ...ownProfile, isOffline: true },

    ...buildRemoteScenes('user', userPath, user),
    'user-empty': { ...user, responses: { [`${userPath}/brews`]: replaceFields({ brews: [] }) } },
    'user-brews-loading': { ...user, responses: { [`${userPath}/brews`]: stallRequest } },
    'user-brews-error': { ...user, responses: { [`${userPath}/brews`]: serverError } },
    'user-brew-sheet': { ...user, steps: [pressControl(/stars$/)] },
    'user-brew-sheet-longest': { ...user, hasLongestTexts: true, steps: [pressControl(/stars$/)] },
    'user-block-sheet': { ...user, hasLongestTexts: true, steps: [pressControl(/^Block/)] },

    blocked: { ...blockedUsers, responses: { '/blocks': replaceFields({ users: [author] }) } },
    'blocked-empty': blockedUsers,
    'blocked-loading': { ...blockedUsers, responses: { '/blocks': stallRequest } },
    'blocked-error': { ...blockedUsers, responses: { '/blocks': serverError } },
    'blocked-offline': { ...blockedUsers, isOffline: true },
  };
}
