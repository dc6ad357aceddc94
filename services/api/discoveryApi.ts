import { cursorPagingOptions, type CursorParams } from './cursorPaging';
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
      getUserBrewPages: build.infiniteQuery<PublicBrewPage, string, CursorParams>({
        infiniteQueryOptions: cursorPagingOptions,
        query: ({ queryArg: userId, pageParam }) => ({
          url: `/users/${userId}/brews`,
          params: pageParam,
        }),
        providesTags: ['Profile'],
      }),
    }),
  });
