import type { CoffeeNames } from '../../domain/bag/bag';
import { getCoffeeTint } from '../../theme/bagDesign';
import { useIsDark } from '../../theme/useColors';

export function useCoffeeTint(coffee: CoffeeNames): string {
  return getCoffeeTint(coffee, useIsDark());
}
