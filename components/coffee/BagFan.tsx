import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import type { CoffeeNames } from '../../domain/bag/bag';
import { bagPalettes, getBagDesign, type BagDesign } from '../../theme/bagDesign';
import { useIsShortWindow } from '../../theme/useWindowSize';
import { BagShape } from './BagShape';

const FAN_WIDTH = 190;
const FAN_HEIGHT = 132;
const BACKDROP_TO_HEIGHT_RATIO = 1.64;

const DEFAULT_DESIGNS: BagDesign[] = [
  { palette: bagPalettes[0], motif: 'sunrise', initials: 'RR' },
  { palette: bagPalettes[1], motif: 'mountains', initials: 'NC' },
  { palette: bagPalettes[2], motif: 'leaves', initials: 'FK' },
];

interface BagFanProps {
  /** The first three are drawn: center, left, right. Without it the fan is a generic illustration. */
  coffees?: readonly CoffeeNames[];
  /** By default smaller on short phones, to leave room for the buttons below. */
  height?: number;
  hasBackdrop?: boolean;
}

export function BagFan({
  coffees,
  height: fixedHeight,
  hasBackdrop = false,
}: BagFanProps): ReactElement {
  const isShort = useIsShortWindow();
  const height = fixedHeight ?? (isShort ? 88 : 140);
  const [center, left, right] = coffees?.slice(0, 3).map(getBagDesign) ?? DEFAULT_DESIGNS;
  const backdropSize = hasBackdrop ? height * BACKDROP_TO_HEIGHT_RATIO : undefined;
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center',
        hasBackdrop && 'rounded-full bg-surface-muted',
      )}
      style={{ width: backdropSize, height: backdropSize }}
    >
      <Svg
        width={(height * FAN_WIDTH) / FAN_HEIGHT}
        height={height}
        viewBox={`0 0 ${FAN_WIDTH} ${FAN_HEIGHT}`}
      >
        {left && <BagShape design={left} transform="translate(-12 30) rotate(-9) scale(0.84)" />}
        {right && <BagShape design={right} transform="translate(119 17) rotate(9) scale(0.84)" />}
        {center && <BagShape design={center} transform="translate(45 0)" />}
      </Svg>
    </View>
  );
}
