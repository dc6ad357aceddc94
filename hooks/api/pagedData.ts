/** What a list needs to load the pages that follow its first. */
export interface Paging {
  /** For `onEndReached`. It does nothing during a request, after an error or on the last page. */
  loadNextPage: () => void;
  /** The props of PagedListFooter. */
  nextPage: { isLoading: boolean; hasError: boolean; onRetry: () => void };
}

interface InfiniteQueryResult {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

export function toPaging(query: InfiniteQueryResult): Paging {
  return {
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
        query.fetchNextPage();
      }
    },
    nextPage: {
      isLoading: query.isFetchingNextPage,
      hasError: query.isFetchNextPageError,
      onRetry: () => void query.fetchNextPage(),
    },
  };
}
