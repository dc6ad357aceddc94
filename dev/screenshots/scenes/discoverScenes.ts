import { replaceFields, respondWithJson, stallRequest } from '../responders';
import { buildRemoteScenes, buildRoute, buildTabRoute, type SceneTable } from '../scene';
import { COLLECTION_ID, type SamplePost } from '../seedRecords';
import { fillField, pressControl, waitForText, type Step } from '../steps';

const login = 'newcomer';
const discover = { login, route: buildTabRoute('Discover') };

function buildSearchSteps(segment: string, query: string, expectedText: string): Step[] {
  return [
    pressControl(segment, 'tab'),
    fillField('Roasters, coffees or people', query),
    waitForText(expectedText),
  ];
}

export function buildDiscoverScenes({ coffee: { id, roasterId } }: SamplePost): SceneTable {
  const coffeePath = `/coffees/${id}`;
  const roasterPath = `/roasters/${roasterId}`;
  const coffee = { route: buildRoute('Coffee', { coffeeId: id }) };
  const roaster = { login, route: buildRoute('Roaster', { roasterId }) };
  const searchUsers = buildSearchSteps('Users', 'ma', 'Maya');

  return {
    ...buildRemoteScenes('discover', '/discover', discover),
    'discover-empty': {
      ...discover,
      responses: { '/discover': replaceFields({ trending: [], collections: [] }) },
    },
    'search-coffees': { ...discover, steps: buildSearchSteps('Coffees', 'ridge', 'brews') },
    'search-roasters': { ...discover, steps: buildSearchSteps('Roasters', 'ridge', '3 coffees') },
    'search-users': { ...discover, steps: searchUsers },
    'search-longest': { ...discover, hasLongestTexts: true, steps: searchUsers },
    'search-empty': { ...discover, steps: buildSearchSteps('Roasters', 'Moonrise', 'No one') },
    'search-users-empty': { ...discover, steps: buildSearchSteps('Users', 'Moonrise', 'No one') },

    ...buildRemoteScenes('trending', '/discover', { login, route: buildRoute('Trending') }),
    ...buildRemoteScenes('collection', `/collections/${COLLECTION_ID}`, {
      login,
      route: buildRoute('Collection', { collectionId: COLLECTION_ID }),
    }),

    ...buildRemoteScenes('coffee', coffeePath, coffee),
    'coffee-empty': {
      ...coffee,
      login,
      responses: {
        [coffeePath]: replaceFields({ recentPosts: [], averageRating: null, publicBrewCount: 0 }),
      },
    },
    'brew-form-loading': {
      login,
      route: buildRoute('BrewForm', { coffeeId: id }),
      responses: { [coffeePath]: stallRequest },
    },

    ...buildRemoteScenes('roaster', roasterPath, roaster),
    'roaster-empty': { ...roaster, responses: { [roasterPath]: replaceFields({ coffees: [] }) } },

    // A response without its required fields makes the screen throw.
    crash: { ...roaster, responses: { [roasterPath]: respondWithJson({}) } },
  };
}
