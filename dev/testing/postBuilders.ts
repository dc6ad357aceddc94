import { v4 as createUuid } from 'uuid';
import type { Comment, Post, PublicBrew, UserSummary } from '../../services/api/generated';
import { buildUser } from './builders';
import { buildCoffee } from './catalogBuilders';

const CREATED_AT = '2026-03-10T08:00:00.000Z';

/** Builds a user other than the signed-in one. */
export function buildUserSummary(overrides: Partial<UserSummary> = {}): UserSummary {
  return {
    id: 'user-2',
    handle: 'kettle_club',
    displayName: 'Kettle Club',
    avatarKey: null,
    ...overrides,
  };
}

/** Builds the signed-in user as an author. */
export function buildViewerSummary(): UserSummary {
  return buildUserSummary({ id: buildUser().id, handle: 'robin', displayName: 'Robin Vale' });
}

export function buildPublicBrew(overrides: Partial<PublicBrew> = {}): PublicBrew {
  return {
    id: createUuid(),
    coffee: buildCoffee(),
    method: 'pour_over',
    brewedAt: CREATED_AT,
    doseG: 15,
    waterG: 250,
    grind: null,
    tempC: 94,
    timeSec: null,
    rating: 4.5,
    tags: [],
    ...overrides,
  };
}

/** Builds a discussion by another user or, given a `brew`, an experience. */
export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: createUuid(),
    author: buildUserSummary(),
    type: overrides.brew ? 'experience' : 'discussion',
    text: 'Which grinder do you use?',
    brew: null,
    coffee: overrides.brew?.coffee ?? null,
    photo: null,
    likeCount: 0,
    commentCount: 0,
    liked: false,
    status: 'visible',
    hiddenReason: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildComment(post: Post, overrides: Partial<Comment> = {}): Comment {
  return {
    id: createUuid(),
    postId: post.id,
    author: buildUserSummary({ id: 'user-3', handle: 'flat_burr', displayName: 'Flat Burr' }),
    text: 'How many pours?',
    createdAt: CREATED_AT,
    ...overrides,
  };
}
