import { generatedApi } from './generated';

const MODERATION_TAGS = ['ReportQueue', 'Post', 'UserPosts', 'Profile', 'Discovery'] as const;
const COLLECTION_TAGS = ['Collections', 'Discovery'] as const;

export const curationApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getReportQueue: { providesTags: ['ReportQueue'] },
    hidePost: { invalidatesTags: MODERATION_TAGS },
    restorePost: { invalidatesTags: MODERATION_TAGS },
    dismissCommentReports: { invalidatesTags: ['ReportQueue'] },
    listCollections: { providesTags: ['Collections'] },
    saveCollection: { invalidatesTags: COLLECTION_TAGS },
    deleteCollection: { invalidatesTags: COLLECTION_TAGS },
  },
});
