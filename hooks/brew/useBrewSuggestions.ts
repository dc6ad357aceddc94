import { useMemo } from 'react';
import { findBestBrew } from '../../domain/brew/bestBrew';
import { listTagSuggestions } from '../../domain/brew/tags';
import type { BrewRecord } from '../../domain/records';
import type { BrewMethod } from '../../services/api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectBrews } from '../../store/records/selectors';

interface BrewSuggestions {
  /** The highest-rated brew of the bag and method. */
  bestBrew: BrewRecord | undefined;
  suggestedTags: string[];
}

export function useBrewSuggestions(bagId: string | null, method: BrewMethod): BrewSuggestions {
  const brews = useAppSelector(selectBrews);
  return useMemo(
    () => ({
      bestBrew: findBestBrew(brews.filter(brew => brew.bagId === bagId && brew.method === method)),
      suggestedTags: listTagSuggestions(brews, bagId),
    }),
    [brews, bagId, method],
  );
}
