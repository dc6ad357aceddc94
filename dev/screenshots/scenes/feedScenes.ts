import { MAX_COMMENT_LENGTH, MAX_POST_LENGTH } from '../../../domain/feed/post';
import { goOffline } from '../../../e2e/support/device';
import { padText } from '../longestTexts';
import { replaceFields, respondWithError, stallRequest } from '../responders';
import { buildRemoteScenes, buildRoute, buildTabRoute, type SceneTable } from '../scene';
import { OWN_POST_ID, POST_ID, PRIVATE_BREW_ID } from '../seedRecords';
import { chooseFile, fillField, pressControl, scrollToEnd, waitForText } from '../steps';

const POST_PATH = `/posts/${POST_ID}`;
const COMMENTS_PATH = `${POST_PATH}/comments`;

const feed = { login: 'newcomer', route: buildTabRoute('Feed') };
const post = { login: 'newcomer', route: buildRoute('PostDetail', { postId: POST_ID }) };
const comments = { ...post, steps: [scrollToEnd] };
const ownPost = { route: buildRoute('PostDetail', { postId: OWN_POST_ID }) };
const emptyDraft = { route: buildRoute('Compose') };
const brewDraft = { route: buildRoute('Compose', { brewId: PRIVATE_BREW_ID }) };
const serverError = respondWithError(500, 'internal_error');
const openPostMenu = pressControl('Post options');
const openCommentMenu = pressControl(/^Options for the comment/);
const writePost = fillField('Post text', 'Finally dialled this in. It tastes like blackcurrant.');
const writeDiscussion = [pressControl('Discussion', 'tab'), writePost];

export const feedScenes: SceneTable = {
  ...buildRemoteScenes('feed', '/feed', feed),
  'feed-empty': { ...feed, responses: { '/feed': replaceFields({ posts: [], nextCursor: null }) } },
  'feed-offline-cached': { ...feed, steps: [goOffline, pressControl(/^Like/)] },
  'feed-new-posts': {
    ...feed,
    responses: { '/feed/changes': replaceFields({ newPostIds: ['1', '2', '3'] }) },
    steps: [waitForText('new posts')],
  },
  'feed-photo-viewer': { ...feed, steps: [pressControl(/^Photo by/)] },

  ...buildRemoteScenes('post', POST_PATH, post),
  'post-deleted': { ...post, responses: { [POST_PATH]: respondWithError(404, 'not_found') } },
  'post-under-review': {
    ...ownPost,
    responses: {
      [`/posts/${OWN_POST_ID}`]: replaceFields({ status: 'hidden', hiddenReason: 'under_review' }),
    },
  },
  'post-menu': { ...post, steps: [openPostMenu] },
  'post-report-sheet': {
    ...post,
    steps: [openPostMenu, pressControl('Report post'), waitForText('Why report')],
  },
  'post-delete-sheet': {
    ...ownPost,
    steps: [openPostMenu, pressControl('Delete post'), waitForText('Delete this post?')],
  },

  comments,
  'comments-longest': {
    ...post,
    hasLongestTexts: true,
    steps: [fillField('Comment', padText('Lovely.', MAX_COMMENT_LENGTH)), scrollToEnd],
  },
  'comments-loading': { ...comments, responses: { [COMMENTS_PATH]: stallRequest } },
  'comments-error': { ...comments, responses: { [COMMENTS_PATH]: serverError } },
  'comments-empty': {
    ...comments,
    responses: {
      [POST_PATH]: replaceFields({ commentCount: 0 }),
      [COMMENTS_PATH]: replaceFields({ comments: [] }),
    },
  },
  'comments-deleted-user': {
    ...comments,
    responses: { [COMMENTS_PATH]: replaceFields({ author: null }) },
  },
  'comment-menu': { ...ownPost, steps: [openCommentMenu] },
  'comment-delete-sheet': {
    ...ownPost,
    steps: [openCommentMenu, pressControl('Delete comment'), waitForText('Delete this comment?')],
  },

  compose: { ...brewDraft, steps: [writePost] },
  'compose-empty': emptyDraft,
  'compose-invalid': { ...emptyDraft, steps: [pressControl('Post')] },
  'compose-longest': {
    ...brewDraft,
    hasLongestTexts: true,
    steps: [fillField('Post text', padText('Lovely.', MAX_POST_LENGTH)), scrollToEnd],
  },
  'compose-photo': {
    ...emptyDraft,
    steps: [chooseFile('Add a photo', 'dev/seed/photos/latte.jpg'), ...writeDiscussion],
  },
  'compose-error': {
    ...emptyDraft,
    responses: { '/posts': serverError },
    steps: [...writeDiscussion, pressControl('Post'), waitForText('Retry')],
  },
  'compose-offline': {
    ...emptyDraft,
    isOffline: true,
    steps: [...writeDiscussion, pressControl('Post')],
  },
  'compose-confirmation': { ...brewDraft, steps: [writePost, pressControl('Post')] },
  'compose-picker': { ...emptyDraft, steps: [pressControl('Choose a brew')] },
  'compose-picker-empty': {
    ...emptyDraft,
    login: 'newcomer',
    steps: [pressControl('Experience', 'tab'), pressControl('Choose a brew')],
  },
};
