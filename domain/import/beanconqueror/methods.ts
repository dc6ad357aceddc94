import type { BrewMethod } from '../../../services/api/generated';
import { BREW_METHODS } from '../../brew/brew';
import type { JsonObject } from '../../values/json';
import { normalizeSearchText } from '../../values/names';
import { readText } from '../values';
import { findMatchingOption } from './values';

const PREPARATION_TYPES: Record<BrewMethod, string[]> = {
  espresso: [
    'CAFELAT',
    'DECENT_ESPRESSO',
    'FLAIR',
    'GAGGIMATE',
    'GAGGIUINO',
    'HAND_LEVER',
    'METICULOUS',
    'MOVE2',
    'PORTAFILTER',
    'ROK',
    'SANREMO_YOU',
    'XENIA',
  ],
  pour_over: [
    'APRIL_BREWER',
    'BLUE_DRIPPER',
    'CAFEC_FLOWER',
    'CHEMEX',
    'DECEMBER_DRIPPER',
    'DRIPPER',
    'ESPRO_BLOOM',
    'FELLOW_STAGG',
    'GINA',
    'HARIO_SWITCH',
    'HARIO_WOODNECK',
    'HSIAO_50',
    'KALITA_WAVE',
    'KARLSBADER_KANNE',
    'KONO',
    'OREA',
    'ORIGAMI',
    'TORNADO_DUO',
    'TRICOLATE',
    'V60',
    'XBLOOM',
  ],
  aeropress: ['AEROPRESS', 'AEROPRESS_INVERTED'],
  french_press: ['FRENCH_PRESS'],
  moka: ['BIALETTI'],
  cold_brew: ['COLD_BREW', 'COLD_DRIP'],
  other: ['DELTER_PRESS', 'MOCCA_MASTER', 'RATIO_SIX_COFFEE_BREWER', 'SIPHON', 'TURKISH'],
};

const NAME_PATTERNS: [BrewMethod, RegExp][] = [
  ['aeropress', /aero ?press/],
  ['cold_brew', /cold/],
  ['french_press', /french|plunger|stempelkanne/],
  ['moka', /moka|bialetti|stovetop|espressokocher/],
  ['espresso', /espresso|portafilter|siebtrager|profitec|gaggia|rancilio|lelit|marzocco|flair/],
  ['pour_over', /v60|chemex|kalita|origami|pour|dripper|filter/],
];

/** Files from 2020 have neither a type nor a style, so there the name decides. */
export function readMethod(preparation: JsonObject): BrewMethod {
  const type = readText(preparation.type);
  const style = readText(preparation.style_type);
  if (type === '' && style === '') {
    return (
      findMatchingOption(normalizeSearchText(readText(preparation.name)), NAME_PATTERNS) ?? 'other'
    );
  }
  if (style === 'ESPRESSO') {
    return 'espresso';
  }
  const method = BREW_METHODS.find(candidate => PREPARATION_TYPES[candidate].includes(type));
  const isMachineInOtherStyle = method === 'espresso' && style !== '';
  if (method !== undefined && !isMachineInOtherStyle) {
    return method;
  }
  return style === 'POUR OVER' ? 'pour_over' : 'other';
}
