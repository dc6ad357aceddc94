import { skipToken } from '@reduxjs/toolkit/query';
import { useDebounce } from 'use-debounce';
import {
  listCoffeeMatches,
  MIN_MATCH_QUERY_LENGTH,
  type CoffeeMatch,
  type MatchQuery,
} from '../../domain/bag/coffeeReview';
import { generatedApi } from '../../services/api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectBags } from '../../store/records/selectors';

const MATCH_DEBOUNCE_MS = 400;

/** Matches are suggestions, so a failed request only narrows them to the user's own bags. */
export function useCoffeeMatches(query: MatchQuery): CoffeeMatch[] {
  const { barcode } = query;
  const bags = useAppSelector(selectBags);
  const [roasterName] = useDebounce(query.roasterName.trim(), MATCH_DEBOUNCE_MS);
  const [beanName] = useDebounce(query.beanName.trim(), MATCH_DEBOUNCE_MS);
  const hasQuery = barcode !== null || (roasterName + beanName).length >= MIN_MATCH_QUERY_LENGTH;
  const { data, isError } = generatedApi.endpoints.listCoffeeMatches.useQuery(
    hasQuery ? { roaster: roasterName, beanName, barcode: barcode ?? undefined } : skipToken,
  );
  const serverMatches = hasQuery && !isError && data ? data.coffees : [];
  return listCoffeeMatches(bags, serverMatches, { roasterName, beanName, barcode });
}
