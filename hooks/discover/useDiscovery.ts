import { skipToken } from '@reduxjs/toolkit/query';
import { useDebounce } from 'use-debounce';
import { toCalendarDate } from '../../domain/values/dates';
import { countCodePoints } from '../../domain/values/text';
import { discoveryApi } from '../../services/api/discoveryApi';
import type {
  CoffeeDetail,
  Collection,
  Discovery,
  RoasterDetail,
  SearchSegment,
} from '../../services/api/generated';
import { useAppDispatch } from '../../store/hooks';
import { toRemoteData, type RefreshableData, type RemoteData } from '../api/remoteData';
import { useToday } from '../useToday';

const MIN_QUERY_LENGTH = 2;
const SEARCH_DEBOUNCE_MS = 250;
/** Shows the cached response at once and refreshes it in the background. */
const REVALIDATE = { refetchOnMountOrArgChange: true };

const { getCoffee, getCollection, getDiscover, getRoaster } = discoveryApi.endpoints;

/** Trending coffees and the collections that are current on the device's date. */
export function useDiscoveryLists(): RefreshableData<Discovery> {
  const localDate = toCalendarDate(useToday());
  const dispatch = useAppDispatch();
  const lists = toRemoteData(getDiscover.useQuery({ localDate }, REVALIDATE));

  /** Also reloads the results of an open search. */
  function refresh(): Promise<unknown> {
    dispatch(discoveryApi.util.invalidateTags(['Discovery']));
    return lists.refresh();
  }

  return { ...lists, refresh };
}

export function isSearchQuery(text: string): boolean {
  return countCodePoints(text) >= MIN_QUERY_LENGTH;
}

/** The previous query's results stay until those of `text` arrive. */
export function useDiscoverySearch(text: string, segment: SearchSegment): RemoteData<Discovery> {
  const [query] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const search = getDiscover.useQuery(
    isSearchQuery(query) ? { query, segment } : skipToken,
    REVALIDATE,
  );
  return toRemoteData(search.isFetching ? { ...search, currentData: search.data } : search);
}

export function useCoffeeDetail(id: string): RemoteData<CoffeeDetail> {
  return toRemoteData(getCoffee.useQuery({ id }, REVALIDATE));
}

export function useRoasterDetail(id: string): RemoteData<RoasterDetail> {
  return toRemoteData(getRoaster.useQuery({ id }, REVALIDATE));
}

export function useCollection(id: string): RemoteData<Collection> {
  const localDate = toCalendarDate(useToday());
  return toRemoteData(getCollection.useQuery({ id, localDate }, REVALIDATE));
}
