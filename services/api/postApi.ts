import { cursorPagingOptions, type CursorParams } from './cursorPaging';
import { generatedApi, type CommentPage, type FeedPage, type PostPage } from './generated';

/** A refetch returns to page one, so the last page of a result is its only fresh page. */
const postPagingOptions = { ...cursorPagingOptions, refetchCachedPages: false };

const POST_LIST_TAGS = ['UserPosts', 'Profile', 'Discovery'] as const;
const BLOCK_TAGS = [...POST_LIST_TAGS, 'Blocks', 'Comments', 'Post'] as const;

export const postApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getPost: { providesTags: (_post, _error, { id }) => [{ type: 'Post', id }] },
      createPost: { invalidatesTags: POST_LIST_TAGS },
      deletePost: { invalidatesTags: ['Profile', 'Discovery'] },
      createComment: { invalidatesTags: (_comment, _error, { id }) => [{ type: 'Post', id }] },
      deleteComment: { invalidatesTags: ['Comments', 'Post', 'ReportQueue'] },
      reportPost: { invalidatesTags: ['ReportQueue'] },
      reportComment: { invalidatesTags: ['ReportQueue'] },
      blockUser: { invalidatesTags: BLOCK_TAGS },
      unblockUser: { invalidatesTags: BLOCK_TAGS },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getFeedPages: build.infiniteQuery<FeedPage, void, CursorParams>({
        infiniteQueryOptions: postPagingOptions,
        query: ({ pageParam }) => ({ url: '/feed', params: pageParam }),
      }),
      getUserPostPages: build.infiniteQuery<PostPage, string, CursorParams>({
        infiniteQueryOptions: postPagingOptions,
        query: ({ queryArg: userId, pageParam }) => ({
          url: `/users/${userId}/posts`,
          params: pageParam,
        }),
        providesTags: (_pages, _error, userId) => [{ type: 'UserPosts', id: userId }],
      }),
      getCommentPages: build.infiniteQuery<CommentPage, string, CursorParams>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ queryArg: postId, pageParam }) => ({
          url: `/posts/${postId}/comments`,
          params: pageParam,
        }),
        providesTags: ['Comments'],
      }),
    }),
  });
