import type { CoffeeNames } from '../../domain/bag';
import { getBagDesign } from '../../theme/bagDesign';
import { useIsDark } from '../../theme/useColors';

/** Returns the background color that matches the coffee's bag artwork. */
export function useCoffeeTint(coffee: CoffeeNames): string {
  const { palette } = getBagDesign(coffee);
  return useIsDark() ? palette.darkTint : palette.lightTint;
}
