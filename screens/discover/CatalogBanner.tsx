import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BagFan } from '../../components/coffee/BagFan';
import { HeroTitle } from '../../components/HeroTitle';
import { Typography } from '../../components/Typography';
import type { CoffeeNames } from '../../domain/bag/bag';
import { getIdentityColor } from '../../theme/bagDesign';

interface CatalogBannerProps {
  title: string;
  caption?: string;
  coffees: readonly CoffeeNames[];
}

/** Heads the list of a collection's or a roaster's coffees. */
export function CatalogBanner({ title, caption, coffees }: CatalogBannerProps): ReactElement {
  return (
    <View
      className="items-center gap-1 rounded-hero p-5"
      style={{ backgroundColor: getIdentityColor(title) }}
    >
      {coffees.length > 0 && <BagFan coffees={coffees} />}
      <HeroTitle title={title} tone="onInverse" className="text-center" />
      {caption !== undefined && (
        <Typography variant="caption" tone="onInverse">
          {caption}
        </Typography>
      )}
    </View>
  );
}
