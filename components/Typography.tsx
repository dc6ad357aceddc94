import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

// Large styles grow less with the system text size, as the platforms' own titles do.
const VARIANTS = {
  timer: { className: 'font-serif-bold text-timer', maxScale: 1.1 },
  display: { className: 'font-serif-bold text-display', maxScale: 1.3 },
  figure: { className: 'font-serif-bold text-figure', maxScale: 1.3 },
  title: { className: 'font-serif-bold text-title', maxScale: 1.5 },
  heading: { className: 'font-serif text-heading', maxScale: 1.8 },
  button: { className: 'font-sans-bold text-button', maxScale: 1.6 },
  input: { className: 'font-sans-medium text-button', maxScale: 1.6 },
  body: { className: 'font-sans text-body', maxScale: 2 },
  bodyStrong: { className: 'font-sans-semibold text-body', maxScale: 2 },
  caption: { className: 'font-sans text-caption', maxScale: 2 },
  captionStrong: { className: 'font-sans-semibold text-caption', maxScale: 2 },
  label: { className: 'font-sans text-label', maxScale: 2 },
  labelStrong: { className: 'font-sans-semibold text-label', maxScale: 2 },
  tab: { className: 'font-sans-semibold text-overline', maxScale: 1.2 },
  overline: { className: 'font-sans-bold text-overline uppercase tracking-[1px]', maxScale: 2 },
};

// iOS does not scale a fixed line height. If pixel rounding makes the frame slightly too short
// for it, adjustsFontSizeToFit shrinks the text to 4 points.
const NATURAL_LINE_HEIGHT_STYLE = { lineHeight: undefined };

interface TypographyProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: ColorName;
}

export function Typography({
  variant = 'body',
  tone = 'text',
  className,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      className={clsx(VARIANTS[variant].className, className)}
      style={[
        { color: colors[tone] },
        textProps.adjustsFontSizeToFit && NATURAL_LINE_HEIGHT_STYLE,
        style,
      ]}
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      {...textProps}
    />
  );
}
