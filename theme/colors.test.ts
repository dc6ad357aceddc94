import { bagPalettes, identityColors } from './bagDesign';
import {
  buildColorVariables,
  darkColors,
  lightColors,
  parseHexColor,
  type ColorName,
} from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function computeLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = parseHexColor(hexColor).map(channel => {
    const fraction = channel / 255;
    return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(color => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const textPairs: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'surfaceMuted'],
  ['textMuted', 'warningMuted'],
  ['accent', 'background'],
  ['accent', 'accentMuted'],
  ['onAccent', 'accent'],
  ['success', 'successMuted'],
  ['warning', 'warningMuted'],
  ['onInverse', 'inverse'],
  ['onInverseMuted', 'inverse'],
];

describe.each([
  { scheme: 'light', colors: lightColors, tints: bagPalettes.map(({ lightTint }) => lightTint) },
  { scheme: 'dark', colors: darkColors, tints: bagPalettes.map(({ darkTint }) => darkTint) },
])('$scheme scheme', ({ colors, tints }) => {
  test.each(textPairs)('%s on %s meets the minimum contrast', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(['textMuted', 'accent'] as const)(
    '%s meets the minimum contrast on every bag tint',
    foreground => {
      const contrasts = tints.map(tint => computeContrast(colors[foreground], tint));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test('onInverseMuted meets the minimum contrast on every identity color', () => {
    const contrasts = identityColors.map(color => computeContrast(colors.onInverseMuted, color));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test('buildColorVariables gives kebab-case names and decimal channels', () => {
  expect(buildColorVariables(lightColors)).toHaveProperty('--on-inverse-muted', '216 195 174');
});
