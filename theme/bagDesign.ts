import type { CoffeeNames } from '../domain/bag/bag';

export interface BagPalette {
  base: string;
  primary: string;
  secondary: string;
  /** Backgrounds behind the bag, for tiles and headers. */
  lightTint: string;
  darkTint: string;
}

export const bagPalettes = [
  {
    base: '#C8452F',
    primary: '#F7C873',
    secondary: '#7C2420',
    lightTint: '#F8DAD3',
    darkTint: '#43211A',
  },
  {
    base: '#2F5D50',
    primary: '#F3D9A4',
    secondary: '#86B29A',
    lightTint: '#D5E4DC',
    darkTint: '#1C2B25',
  },
  {
    base: '#E3A634',
    primary: '#3F6B4F',
    secondary: '#FBF1DA',
    lightTint: '#F9EACB',
    darkTint: '#3F2F15',
  },
  {
    base: '#2D3F6B',
    primary: '#F19A7B',
    secondary: '#F7E3C3',
    lightTint: '#D8DFF1',
    darkTint: '#1C2133',
  },
  {
    base: '#6E3550',
    primary: '#E9A9B4',
    secondary: '#F7C873',
    lightTint: '#EBD9E1',
    darkTint: '#301C25',
  },
  {
    base: '#1F6F7A',
    primary: '#F6D68B',
    secondary: '#8CCBC4',
    lightTint: '#D2E7E8',
    darkTint: '#172E31',
  },
  {
    base: '#E58E73',
    primary: '#FBF1DA',
    secondary: '#8E3B2E',
    lightTint: '#FBE3D8',
    darkTint: '#412920',
  },
  {
    base: '#66702F',
    primary: '#F5E3A8',
    secondary: '#B9C27A',
    lightTint: '#E5E8CE',
    darkTint: '#282B17',
  },
  {
    base: '#5B4A8C',
    primary: '#F7C873',
    secondary: '#C4B2E6',
    lightTint: '#E2DCF0',
    darkTint: '#272138',
  },
  {
    base: '#8A5233',
    primary: '#F4D7AE',
    secondary: '#DD9555',
    lightTint: '#EFDFD0',
    darkTint: '#342217',
  },
  {
    base: '#8DB4CE',
    primary: '#FBF1DA',
    secondary: '#2D4A6B',
    lightTint: '#DFEBF2',
    darkTint: '#232F38',
  },
  {
    base: '#A32F4B',
    primary: '#FAD4C0',
    secondary: '#EE8B7B',
    lightTint: '#F6D9DF',
    darkTint: '#3A1B22',
  },
] as const satisfies BagPalette[];

const motifNames = [
  'sunrise',
  'mountains',
  'leaves',
  'rings',
  'dots',
  'waves',
  'arches',
  'bean',
] as const;

export type MotifName = (typeof motifNames)[number];

export interface BagDesign {
  palette: BagPalette;
  motif: MotifName;
  initials: string;
}

/** Each has a contrast of at least 4.5 with `onInverse` and `onInverseMuted`. */
export const identityColors = [
  '#2A5448',
  '#6E3550',
  '#2D3F6B',
  '#7C2420',
  '#17555E',
  '#4A3B75',
  '#69401F',
] as const;

function hashText(text: string): number {
  let hash = 0;
  for (const character of text.normalize('NFKC').toLowerCase().replace(/\s/g, '')) {
    hash = (hash * 131 + character.charCodeAt(0)) % 1_000_003;
  }
  return hash;
}

function selectByHash<Item>(items: readonly [Item, ...Item[]], hash: number): Item {
  return items[hash % items.length] ?? items[0];
}

/** Returns the uppercase first letters of the first two words of `name`, ignoring symbols. */
export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([firstLetter]) => firstLetter)
    .join('')
    .toUpperCase();
}

/** The same names give the same design on every device, whatever their case and spacing. */
export function getBagDesign({ roasterName, beanName }: CoffeeNames): BagDesign {
  const hash = hashText(`${roasterName}/${beanName}`);
  return {
    palette: selectByHash<BagPalette>(bagPalettes, hash),
    motif: selectByHash(motifNames, Math.floor(hash / bagPalettes.length)),
    initials: getInitials(roasterName),
  };
}

/** Returns a stable background color for an avatar or a collection named `text`. */
export function getIdentityColor(text: string): string {
  return selectByHash(identityColors, hashText(text));
}

/** Returns the background color that matches the coffee's bag artwork. */
export function getCoffeeTint(coffee: CoffeeNames, isDark: boolean): string {
  const { palette } = getBagDesign(coffee);
  return isDark ? palette.darkTint : palette.lightTint;
}
