import { generatedApi, type PublicBrewPage } from './generated';

export const discoveryApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getCoffee: { providesTags: ['Discovery'] },
      getCollection: { providesTags: ['Discovery'] },
      getDiscover: { providesTags: ['Discovery'] },
      getRoaster: { providesTags: ['Discovery'] },
      getUserProfile: { providesTags: ['Profile'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getUserBrewPages: build.infiniteQuery<PublicBrewPage, string, string | null>({
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
        query: ({ queryArg: userId, pageParam }) => ({
          url: `/users/${userId}/brews`,
          params: { cursor: pageParam ?? undefined },
        }),
        providesTags: ['Profile'],
      }),
    }),
  });
