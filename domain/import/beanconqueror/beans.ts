import type { Process, RoastLevel } from '../../../services/api/generated';
import { ROAST_LEVELS } from '../../bag/bag';
import { DOSE_RANGE_G } from '../../limits';
import { deduplicateBy } from '../../values/deduplicateBy';
import type { JsonObject } from '../../values/json';
import { buildNameKey, normalizeSearchText } from '../../values/names';
import { roundDecimal } from '../../values/numbers';
import type { SourceBag } from '../types';
import { readNumberInRange, readObjects, readText } from '../values';
import { findMatchingOption, readEnteredValue, readTimeSec, toTimestamp } from './values';

const ROAST_NAMES: Record<RoastLevel, string[]> = {
  light: [
    'CINNAMON_ROAST',
    'AMERICAN_ROAST',
    'NEW_ENGLAND_ROAST',
    'HALF_CITY_ROAST',
    'MODERATE_LIGHT_ROAST',
  ],
  medium: ['CITY_ROAST', 'CITY_PLUS_ROAST', 'FULL_CITY_ROAST'],
  // VIEANNA is Beanconqueror's spelling.
  dark: ['FULL_CITY_PLUS_ROAST', 'ITALIAN_ROAST', 'VIEANNA_ROAST', 'FRENCH_ROAST'],
};

/** In order of precedence: "Anaerobic washed" is anaerobic, and "pulped natural" is honey. */
const PROCESS_PATTERNS: [Process, RegExp][] = [
  ['anaerobic', /anaerob|anoxic|carbonic/],
  ['honey', /honey|miel|pulped natural/],
  ['washed', /\bwashed|\blav(ado|ato|e)|gewas(chen|sen)/],
  ['natural', /natur|unwashed|\bdry/],
];

/** Joins the distinct values of a blend's components. Files from 2020 keep them on the bean. */
function joinComponentValues(bean: JsonObject, key: string): string {
  const values = [...readObjects(bean.bean_information), bean].map(part => readText(part[key]));
  return deduplicateBy(values.filter(Boolean), buildNameKey).join(', ');
}

function readProcess(bean: JsonObject): Process | null {
  const text = normalizeSearchText(joinComponentValues(bean, 'processing'));
  return text === '' ? null : (findMatchingOption(text, PROCESS_PATTERNS) ?? 'other');
}

/** Beanconqueror stores only a flag, so the last brew or the bean's own date stands in. */
function readFinishedAt(bean: JsonObject, brews: JsonObject[]): string | null {
  if (readText(bean.finished) !== 'true') {
    return null;
  }
  const timesSec = [bean, ...brews].map(record => readTimeSec(record) ?? 0);
  return toTimestamp(timesSec.reduce((latest, timeSec) => Math.max(latest, timeSec)));
}

/** Beanconqueror takes the weight before grinding from the bag, and Peaberry takes the dose. */
function computeWeightAdjustmentG(brews: JsonObject[]): number {
  const adjustmentG = brews.reduce((sum, brew) => {
    const beanWeightG = readNumberInRange(brew.bean_weight_in, DOSE_RANGE_G);
    const doseG = readNumberInRange(brew.grind_weight, DOSE_RANGE_G);
    return beanWeightG === null || doseG === null ? sum : sum + doseG - beanWeightG;
  }, 0);
  return roundDecimal(adjustmentG);
}

export function readBean(id: string, bean: JsonObject, brews: JsonObject[]): SourceBag {
  return {
    id,
    roasterName: bean.roaster,
    beanName: bean.name,
    originCountry: joinComponentValues(bean, 'country'),
    originRegion: joinComponentValues(bean, 'region'),
    process: readProcess(bean),
    roastLevel: ROAST_LEVELS.find(level => ROAST_NAMES[level].includes(readText(bean.roast))),
    barcode: bean.ean_article_number,
    roastDate: bean.roastingDate,
    weightG: readEnteredValue(bean.weight),
    weightAdjustmentG: computeWeightAdjustmentG(brews),
    finishedAt: readFinishedAt(bean, brews),
  };
}
