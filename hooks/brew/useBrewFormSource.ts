import { skipToken } from '@reduxjs/toolkit/query';
import type { BrewFormSource } from '../../domain/brew/brewFormDefaults';
import type { BrewFormParams } from '../../navigation/types';
import { generatedApi } from '../../services/api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectBrewsById } from '../../store/records/selectors';
import { usePost } from '../feed/usePost';

type BrewFormSourceState =
  | { status: 'ready'; source: BrewFormSource }
  | { status: 'loading' }
  | { status: 'unavailable' }
  | { status: 'failed'; error: unknown; retry: () => void };

/** Resolves the ids in the route to a brew, a bag or a catalog coffee. */
export function useBrewFormSource(params: BrewFormParams): BrewFormSourceState {
  const { brewId, sourceBrewId, bagId, coffeeId, postId } = params;
  const brewsById = useAppSelector(selectBrewsById);
  const post = usePost(postId);
  const postQuery = generatedApi.endpoints.getPost.useQuery(
    postId && !post ? { id: postId } : skipToken,
  );
  const coffeeQuery = generatedApi.endpoints.getCoffee.useQuery(
    coffeeId ? { id: coffeeId } : skipToken,
  );

  const localBrewId = brewId ?? sourceBrewId;
  if (localBrewId !== undefined) {
    const brew = brewsById[localBrewId];
    const kind = brewId === undefined ? 'repeat' : 'edit';
    return brew ? { status: 'ready', source: { kind, brew } } : { status: 'unavailable' };
  }

  if (postId === undefined && coffeeId === undefined) {
    return {
      status: 'ready',
      source: bagId === undefined ? { kind: 'new' } : { kind: 'bag', bagId },
    };
  }

  const coffee = post?.coffee ?? coffeeQuery.data;
  if (coffee) {
    return { status: 'ready', source: { kind: 'catalog', coffee, recipe: post?.brew ?? null } };
  }
  const { isFetching, error, refetch } = postId === undefined ? coffeeQuery : postQuery;
  if (isFetching) {
    return { status: 'loading' };
  }
  return error
    ? { status: 'failed', error, retry: () => void refetch() }
    : { status: 'unavailable' };
}
