import { shallowEqual } from 'react-redux';
import type { Post } from '../../services/api/generated';
import { selectServerPost } from '../../store/feed/selectors';
import { useAppSelector } from '../../store/hooks';

/** Returns the ids of a response's posts, without those removed or blocked since it arrived. */
export function useReadablePostIds(posts: readonly Post[] = []): string[] {
  return useAppSelector(
    state => posts.map(post => post.id).filter(id => selectServerPost(state, id) !== undefined),
    shallowEqual,
  );
}
