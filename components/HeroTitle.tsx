import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import type { ColorName } from '../theme/colors';
import { useIsNarrowWindow } from '../theme/useWindowSize';
import { Typography } from './Typography';

// In the display style, a longer title takes three lines and a longer word breaks.
const MAX_DISPLAY_LENGTH = 22;
const MAX_DISPLAY_WORD_LENGTH = 10;

interface HeroTitleProps {
  title: string;
  tone?: ColorName;
  className?: string;
}

/** The main heading of a screen, in the largest text style that fits it. */
export function HeroTitle({ title, tone, className }: HeroTitleProps): ReactElement {
  const fitsDisplayStyle =
    !useIsNarrowWindow() &&
    title.length <= MAX_DISPLAY_LENGTH &&
    title.split(' ').every(word => word.length <= MAX_DISPLAY_WORD_LENGTH);
  return (
    <Typography
      role="heading"
      variant={fitsDisplayStyle ? 'display' : 'title'}
      tone={tone}
      numberOfLines={4}
      className={clsx('max-w-full', className)}
    >
      {title}
    </Typography>
  );
}
