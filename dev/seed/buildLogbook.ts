import { min } from 'date-fns/min';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import type { BagWrite, BrewWrite } from '../../services/api/generated';
import coffees from './coffees.json';
import { deriveId, deriveInteger, formatDateFromToday } from './seedValues';

type SeedCoffee = (typeof coffees)[number];

export interface BagHistory {
  bag: BagWrite;
  brews: BrewWrite[];
}

interface BagPlan {
  handle: string;
  coffee: SeedCoffee;
  /** Age of each brew, newest first. */
  brewAgesDays: number[];
  isOpen: boolean;
  /** Every nth brew is public. */
  publicInterval: number;
}

const BAG_WEIGHT_G = 250;
const REST_DAYS = 4;
const BREWS_PER_FINISHED_BAG = 13;
const DAYS_PER_FINISHED_BAG = 16;
const OPEN_BAG_BREW_AGES_DAYS = [
  [0, 2, 3, 5, 6, 8],
  [1, 2, 3, 4, 6, 7, 9, 10, 12, 13, 15],
  [1, 4, 7],
];

const POUR_OVER_RECIPE = { doseG: 18, waterG: 280, grindClicks: 22, tempC: 94, timeSec: 185 };
const RECIPES: Record<string, typeof POUR_OVER_RECIPE> = {
  aeropress: { doseG: 15, waterG: 220, grindClicks: 16, tempC: 90, timeSec: 120 },
  cold_brew: { doseG: 19, waterG: 250, grindClicks: 32, tempC: 4, timeSec: 57_600 },
  espresso: { doseG: 18, waterG: 38, grindClicks: 9, tempC: 93, timeSec: 28 },
  french_press: { doseG: 19, waterG: 304, grindClicks: 28, tempC: 96, timeSec: 300 },
  moka: { doseG: 17, waterG: 170, grindClicks: 13, tempC: 95, timeSec: 210 },
};

const NOTES_BY_DEVIATION = [
  'Hotter water opened it right up. Sweet as it cools, with a long finish.',
  null,
  'Good body, but the finish is short. One click finer next time.',
  'Ran fast and tasted a little thin.',
];

/** Older brews are further from the final recipe, as when someone dials a coffee in. */
function buildBrew(plan: BagPlan, bagId: string, ageDays: number, index: number): BrewWrite {
  const id = deriveId(`${bagId}/${index}`);
  const { method, tags } = plan.coffee;
  const { grindClicks, ...recipe } = RECIPES[method] ?? POUR_OVER_RECIPE;
  const deviation = index === 0 ? 0 : 1 + deriveInteger(id, 3);
  const morning = set(subDays(new Date(), ageDays), { hours: 7, minutes: deriveInteger(id, 150) });
  const brewedAt = min([morning, subMinutes(new Date(), 1)]).toISOString();
  return {
    ...recipe,
    id,
    bagId,
    baseVersion: 0,
    brewedAt,
    updatedAt: brewedAt,
    method,
    grind: `${grindClicks + Math.max(0, deviation - 1)} clicks`,
    tempC: recipe.tempC - deviation,
    timeSec: Math.round(recipe.timeSec * (1 - deviation / 25)),
    rating: 5 - (deriveInteger(bagId, 2) + Math.ceil(deviation / 2)) / 2,
    tags: tags.slice(0, tags.length - deviation),
    notes: NOTES_BY_DEVIATION[deviation],
    visibility: (index + 1) % plan.publicInterval === 0 ? 'public' : 'private',
  };
}

function buildBagHistory(plan: BagPlan): BagHistory {
  const id = deriveId(`${plan.handle}/${plan.coffee.bag.beanName}`);
  const lastBrewedAt = subDays(new Date(), Math.min(...plan.brewAgesDays)).toISOString();
  return {
    bag: {
      ...plan.coffee.bag,
      id,
      baseVersion: 0,
      updatedAt: lastBrewedAt,
      roastDate: formatDateFromToday(-Math.max(...plan.brewAgesDays) - REST_DAYS),
      weightG: BAG_WEIGHT_G,
      finishedAt: plan.isOpen ? null : lastBrewedAt,
    },
    brews: plan.brewAgesDays.map((ageDays, index) => buildBrew(plan, id, ageDays, index)),
  };
}

function listFinishedBagBrewAges(finishedBagIndex: number): number[] {
  const newestAgeDays = 9 + finishedBagIndex * DAYS_PER_FINISHED_BAG;
  return Array.from(
    { length: BREWS_PER_FINISHED_BAG },
    (_, index) => newestAgeDays + deriveInteger(`${newestAgeDays}/${index}`, DAYS_PER_FINISHED_BAG),
  ).sort((first, second) => first - second);
}

/** About eight months of mostly private brews. The first three coffees are open bags. */
export function buildLongLogbook(handle: string): BagHistory[] {
  return coffees.map((coffee, index) => {
    const openBagAges = OPEN_BAG_BREW_AGES_DAYS[index];
    return buildBagHistory({
      handle,
      coffee,
      brewAgesDays: openBagAges ?? listFinishedBagBrewAges(index - OPEN_BAG_BREW_AGES_DAYS.length),
      isOpen: openBagAges !== undefined,
      publicInterval: 6,
    });
  });
}

/** Recent public brews. Coffees early in coffees.json have more drinkers, so they trend. */
export function buildMemberLogbook(handle: string, requiredBeanNames: string[]): BagHistory[] {
  return coffees
    .filter(
      ({ bag }, index) =>
        requiredBeanNames.includes(bag.beanName) ||
        deriveInteger(`${handle}/${bag.beanName}`, index + 4) < 3,
    )
    .map(coffee => {
      const newestAgeDays = deriveInteger(`${coffee.bag.beanName}/${handle}`, 6);
      const brewAgesDays = [newestAgeDays, newestAgeDays + 3, newestAgeDays + 5];
      return buildBagHistory({ handle, coffee, brewAgesDays, isOpen: true, publicInterval: 1 });
    });
}
