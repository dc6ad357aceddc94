import { generatedApi } from './generated';

export const accountApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listBlockedUsers: { providesTags: ['Blocks'] },
    // These responses embed the user's names and avatar.
    updateMe: { invalidatesTags: ['Comments', 'Discovery', 'Post', 'Profile', 'UserPosts'] },
  },
});
