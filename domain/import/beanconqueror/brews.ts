import type { BrewMethod } from '../../../services/api/generated';
import type { JsonObject } from '../../values/json';
import type { SourceBrew } from '../types';
import { readNumber, readObject, readText } from '../values';
import { readMethod } from './methods';
import { readEnteredValue, readTimeSec, toTimestamp } from './values';

interface BrewReferences {
  id: string;
  bagId: string;
  preparation: JsonObject | undefined;
  mill: JsonObject | undefined;
}

/** An espresso's yield falls back to `brew_quantity`, which older backups used for it. */
function readWater(brew: JsonObject, method: BrewMethod): unknown {
  const yieldG = method === 'espresso' ? readEnteredValue(brew.brew_beverage_quantity) : null;
  return yieldG ?? readEnteredValue(brew.brew_quantity);
}

function readBrewTime(brew: JsonObject): unknown {
  const seconds = readNumber(brew.brew_time);
  const milliseconds = readNumber(brew.brew_time_milliseconds) ?? 0;
  return readEnteredValue(seconds === null ? brew.brew_time : seconds + milliseconds / 1000);
}

function readBrewedAt(brew: JsonObject): unknown {
  const timeSec = readTimeSec(brew);
  return timeSec === null
    ? readEnteredValue(readObject(brew.config).unix_timestamp)
    : toTimestamp(timeSec);
}

/** Beanconqueror stores an unrated brew as 0 or -1. */
function readRating({ rating }: JsonObject): unknown {
  const number = readNumber(rating);
  return number !== null && number <= 0 ? null : rating;
}

function formatDetail(label: string, value: unknown, unit = ''): string {
  return readEnteredValue(value) === null ? '' : `${label}: ${readText(value)}${unit}`;
}

export function readBrew(
  brew: JsonObject,
  { id, bagId, preparation = {}, mill = {} }: BrewReferences,
): SourceBrew {
  const method = readMethod(preparation);
  return {
    id,
    bagId,
    method,
    brewedAt: readBrewedAt(brew),
    doseG: readEnteredValue(brew.grind_weight) ?? readEnteredValue(brew.bean_weight_in),
    waterG: readWater(brew, method),
    grind: readEnteredValue(brew.grind_size),
    tempC: readEnteredValue(brew.brew_temperature),
    timeSec: readBrewTime(brew),
    rating: readRating(brew),
    tags: readObject(brew.cupped_flavor).custom_flavors,
    notes: brew.note,
    detailLines: [
      formatDetail('Cupping', readObject(brew.cupping).notes),
      formatDetail('Brewer', preparation.name),
      formatDetail('Grinder', mill.name),
      formatDetail('Profile', brew.pressure_profile),
      formatDetail('Bloom', brew.coffee_blooming_time, ' s'),
      formatDetail('In the cup', method === 'espresso' ? null : brew.brew_beverage_quantity, ' g'),
      formatDetail('TDS', brew.tds, '%'),
    ].filter(Boolean),
  };
}
