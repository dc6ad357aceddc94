interface CursorPage {
  nextCursor: string | null;
}

/** The page parameter of an infinite query. The first page has no cursor. */
export interface CursorParams {
  cursor?: string;
}

/** `infiniteQueryOptions` for every operation that pages with `cursor` and `nextCursor`. */
export const cursorPagingOptions = {
  initialPageParam: {},
  getNextPageParam: ({ nextCursor }: CursorPage): CursorParams | undefined =>
    nextCursor === null ? undefined : { cursor: nextCursor },
};
