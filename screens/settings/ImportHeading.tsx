import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BagFan } from '../../components/coffee/BagFan';
import { Typography } from '../../components/Typography';
import { useVoiceOverAnnouncement } from '../../components/useVoiceOverAnnouncement';
import type { CoffeeNames } from '../../domain/bag/bag';

interface ImportHeadingProps {
  title: string;
  message?: string;
  /** The last three are drawn. Without any, the illustration shows sample bags. */
  bags?: readonly CoffeeNames[];
}

export function ImportHeading({ title, message, bags = [] }: ImportHeadingProps): ReactElement {
  useVoiceOverAnnouncement(title);

  return (
    <View className="items-center gap-2 pt-3">
      <BagFan coffees={bags.length > 0 ? bags.slice(-3).reverse() : undefined} height={132} />
      <View aria-live="polite" collapsable={false}>
        <Typography role="heading" variant="title" className="text-center">
          {title}
        </Typography>
      </View>
      {message !== undefined && (
        <Typography tone="textMuted" className="mb-1 max-w-80 text-center">
          {message}
        </Typography>
      )}
    </View>
  );
}
