import type { SyncRequest, SyncResponse } from '../../../services/api/generated';
import {
  forwardRequest,
  isReadOnly,
  respondWithError,
  stallRequest,
  SYNC_PATH,
  type Responder,
} from '../responders';
import { buildRoute, type SceneTable } from '../scene';
import {
  fillField,
  longPressButton,
  pressControl,
  scrollToEnd,
  swipeButtonLeft,
  waitForText,
} from '../steps';

const FIRST_ROW = /^Guji Hambela/;

const rejectBrews: Responder = route => {
  if (isReadOnly(route.request())) {
    return forwardRequest(route);
  }
  const { cursor, brews = [] }: SyncRequest = route.request().postDataJSON();
  const json: SyncResponse = {
    cursor,
    latestVersion: cursor,
    hasMore: false,
    bags: [],
    brews: [],
    deletedBagIds: [],
    deletedBrewIds: [],
    rejections: brews.map(({ id }) => ({
      id,
      code: 'validation_failed',
      fields: [{ field: 'doseG', code: 'out_of_range', message: '' }],
    })),
  };
  return route.fulfill({ json });
};

const rejection = { responses: { [SYNC_PATH]: rejectBrews } };
const saveBrew = [pressControl('New brew'), pressControl('Save brew'), waitForText('needs a fix')];
const quickLog = pressControl('Quick Log');
const insights = { route: buildRoute('Insights') };
const showAllTime = pressControl('All time', 'tab');

export const logbookScenes: SceneTable = {
  logbook: {},
  'logbook-longest': { hasLongestTexts: true },
  'logbook-empty': { login: 'newcomer' },
  'logbook-empty-picker': { login: 'newcomer', steps: [quickLog] },
  'logbook-loading': { skipsRestore: true, responses: { [SYNC_PATH]: stallRequest } },
  'logbook-error': {
    skipsRestore: true,
    responses: { [SYNC_PATH]: respondWithError(500, 'internal_error') },
  },
  'logbook-offline': { skipsRestore: true, device: { airplaneMode: 'on' } },
  'logbook-quick-log-offline': { isOffline: true, steps: [quickLog] },
  'logbook-rate-sheet': { steps: [quickLog, pressControl(/^Rate /)] },
  'logbook-row-swiped': { steps: [swipeButtonLeft(FIRST_ROW)] },
  'logbook-row-menu': { steps: [longPressButton(FIRST_ROW)] },
  'logbook-row-menu-longest': { hasLongestTexts: true, steps: [longPressButton(FIRST_ROW)] },
  'logbook-filter-sheet': { steps: [pressControl('Filter by coffee')] },
  'logbook-search': { steps: [pressControl('Search'), fillField('Search your brews', 'Kenya')] },
  'logbook-search-empty': {
    steps: [pressControl('Search'), fillField('Search your brews', 'Moonrise')],
  },
  'logbook-rejected': { ...rejection, steps: [...saveBrew, pressControl('Back')] },
  'brew-rejected': { ...rejection, steps: saveBrew },
  'sync-rejected': {
    ...rejection,
    steps: [...saveBrew, pressControl('Back'), pressControl('Review')],
  },

  insights,
  'insights-year': { ...insights, steps: [pressControl('Year', 'tab')] },
  'insights-all-time': { ...insights, steps: [showAllTime] },
  'insights-longest': { ...insights, hasLongestTexts: true, steps: [showAllTime, scrollToEnd] },
  'insights-empty': { ...insights, login: 'newcomer' },
};
