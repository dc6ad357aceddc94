export const lightColors = {
  background: '#FBF6EE',
  surface: '#FFFFFF',
  surfaceMuted: '#F2E9DC',
  border: '#E6DBCB',
  text: '#231712',
  textMuted: '#6B5C52',
  accent: '#A8322D',
  accentMuted: '#F9E4DE',
  onAccent: '#FFFFFF',
  success: '#36624A',
  successMuted: '#E3EEE4',
  warning: '#80520A',
  warningMuted: '#FCEFD0',
  rating: '#C47F12',
  inverse: '#2B1B15',
  onInverse: '#FBF6EE',
  onInverseMuted: '#D8C3AE',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#17110E',
  surface: '#231A16',
  surfaceMuted: '#30251F',
  border: '#3B2E27',
  text: '#F6EEE4',
  textMuted: '#B7A89B',
  accent: '#F2937C',
  accentMuted: '#43241E',
  onAccent: '#2A0F0A',
  success: '#93C7A4',
  successMuted: '#1F3226',
  warning: '#F0C268',
  warningMuted: '#3A2D12',
  rating: '#F0B445',
  inverse: '#3A2A22',
  onInverse: '#FBF6EE',
  onInverseMuted: '#D8C3AE',
};

/** Returns the red, green and blue channels (0–255) of a `#RRGGBB` color. */
export function parseHexColor(hexColor: string): number[] {
  return [1, 3, 5].map(offset => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Maps `surfaceMuted: '#F2E9DC'` to `'--surface-muted': '242 233 220'`. */
export function buildColorVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hexColor]) => [
      `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
      parseHexColor(hexColor).join(' '),
    ]),
  );
}
