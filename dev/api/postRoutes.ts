import type { Comment, LikeState, NewComment, NewPost, Post } from '../../services/api/generated';
import { buildComment, buildPost, buildViewerSummary } from '../testing/postBuilders';
import { NOT_FOUND, RouteError, type InMemoryApi } from './inMemoryApi';

/** The server's records. A test edits them to simulate other users. */
export interface InMemoryPosts {
  /** In feed order. */
  posts: Post[];
  comments: Comment[];
}

/** Adds the post and comment routes. Every list has one page, and nothing is ranked. */
export function addPostRoutes(
  api: InMemoryApi,
  { posts = [], comments = [] }: Partial<InMemoryPosts> = {},
): InMemoryPosts {
  const records: InMemoryPosts = {
    posts: posts.map(post => ({ ...post })),
    comments: [...comments],
  };

  function findRecord<Item extends { id: string }>(items: Item[], id: string | undefined): Item {
    const item = items.find(candidate => candidate.id === id);
    if (item === undefined) {
      throw new RouteError(NOT_FOUND);
    }
    return item;
  }

  function setLiked(postId: string | undefined, liked: boolean): LikeState {
    const post = findRecord(records.posts, postId);
    post.likeCount += Number(liked) - Number(post.liked);
    post.liked = liked;
    return { liked, likeCount: post.likeCount };
  }

  api.setHandler('GET /feed', () => ({
    posts: records.posts,
    nextCursor: null,
    asOf: new Date().toISOString(),
  }));
  api.setResponse('POST /feed/changes', { newPostIds: [], removedPostIds: [] });
  api.setHandler('GET /posts', ({ query }) => ({
    posts: records.posts.filter(post => query.ids?.split(',').includes(post.id)),
  }));
  api.setHandler('GET /users/:id/posts', ({ params }) => ({
    posts: records.posts.filter(post => post.author.id === params.id),
    nextCursor: null,
  }));
  api.setHandler<NewPost>('POST /posts', ({ body: { id, type, text } }) => {
    const post = buildPost({ id, type, text, author: buildViewerSummary() });
    records.posts.push(post);
    return post;
  });
  api.setHandler('GET /posts/:id', ({ params }) => findRecord(records.posts, params.id));
  api.setHandler('DELETE /posts/:id', ({ params }) => {
    records.posts = records.posts.filter(post => post.id !== params.id);
  });
  api.setHandler('POST /posts/:id/like', ({ params }) => setLiked(params.id, true));
  api.setHandler('DELETE /posts/:id/like', ({ params }) => setLiked(params.id, false));
  api.setHandler('GET /posts/:id/comments', ({ params }) => ({
    comments: records.comments.filter(comment => comment.postId === params.id),
    nextCursor: null,
  }));
  api.setHandler<NewComment>('POST /posts/:id/comments', ({ params, body }) => {
    const post = findRecord(records.posts, params.id);
    const createdAt = new Date().toISOString();
    const comment = buildComment(post, { ...body, author: buildViewerSummary(), createdAt });
    records.comments.push(comment);
    post.commentCount += 1;
    return comment;
  });
  api.setHandler('DELETE /comments/:id', ({ params }) => {
    const { postId } = findRecord(records.comments, params.id);
    findRecord(records.posts, postId).commentCount -= 1;
    records.comments = records.comments.filter(comment => comment.id !== params.id);
  });
  api.setResponse('POST /posts/:id/report');
  api.setResponse('POST /comments/:id/report');
  api.setResponse('PUT /users/:id/block');
  return records;
}
