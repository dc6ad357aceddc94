import { selectAnnouncedPostIds } from '../../store/feed/selectors';
import { revealAnnouncedPosts } from '../../store/feed/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface AnnouncedPosts {
  postCount: number;
  /** Prepends the posts to the feed. Rejects with an ApiError. */
  revealPosts: () => Promise<void>;
}

export function useAnnouncedPosts(): AnnouncedPosts {
  const dispatch = useAppDispatch();
  const postCount = useAppSelector(state => selectAnnouncedPostIds(state).length);
  return { postCount, revealPosts: () => dispatch(revealAnnouncedPosts()) };
}
