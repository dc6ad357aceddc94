import { replaceFields, SYNC_PATH } from '../responders';
import { buildRoute, type SceneTable } from '../scene';
import { PRIVATE_BREW_ID, PUBLIC_BREW_ID } from '../seedRecords';
import { chooseFile, fillField, pressControl, scrollToEnd, waitForText } from '../steps';

const newForm = { route: buildRoute('BrewForm') };
const editForm = { route: buildRoute('BrewForm', { brewId: PUBLIC_BREW_ID }) };
const privateBrew = { route: buildRoute('BrewDetail', { brewId: PRIVATE_BREW_ID }) };
const publicBrew = { route: buildRoute('BrewDetail', { brewId: PUBLIC_BREW_ID }) };
const openPicker = pressControl(/^Change coffee/);

export const brewScenes: SceneTable = {
  'brew-form': newForm,
  'brew-form-edit': editForm,
  'brew-form-empty': { ...newForm, login: 'newcomer' },
  'brew-form-longest': { ...editForm, hasLongestTexts: true },
  'brew-form-invalid': {
    ...newForm,
    steps: [fillField('Dose', '0'), fillField('Time', 'x'), fillField('Rating out of 5', '5.5')],
  },
  'brew-form-draft': {
    steps: [
      pressControl('New brew'),
      fillField('Dose', '20'),
      pressControl('Close'),
      pressControl('New brew'),
    ],
  },
  'brew-form-photo': {
    ...editForm,
    steps: [chooseFile('Choose a photo', 'dev/seed/photos/pour-over.jpg'), scrollToEnd],
  },
  'brew-form-picker': { ...newForm, steps: [openPicker] },
  'brew-form-picker-longest': { ...newForm, hasLongestTexts: true, steps: [openPicker] },
  'brew-form-picker-empty': {
    ...newForm,
    steps: [openPicker, fillField('Search your bags', 'Moonrise')],
  },
  'brew-form-flavours': { ...editForm, steps: [pressControl('More flavours')] },
  'brew-form-timer': { ...newForm, steps: [pressControl('Brew timer')] },
  'brew-form-timer-running': {
    ...newForm,
    steps: [pressControl('Brew timer'), pressControl('Start')],
  },

  brew: privateBrew,
  'brew-public': publicBrew,
  'brew-longest': { ...privateBrew, hasLongestTexts: true },
  'brew-longest-end': { ...privateBrew, hasLongestTexts: true, steps: [scrollToEnd] },
  'brew-empty': {
    ...privateBrew,
    responses: {
      [SYNC_PATH]: replaceFields({
        doseG: null,
        grind: null,
        tempC: null,
        timeSec: null,
        rating: null,
        notes: null,
        tags: [],
      }),
    },
  },
  'brew-deleted': { route: buildRoute('BrewDetail', { brewId: 'unknown' }) },
  'brew-delete-sheet': { ...privateBrew, steps: [pressControl('Delete')] },
  'brew-private-sheet': { ...publicBrew, steps: [pressControl('Make private')] },
  'brew-private-offline': {
    ...publicBrew,
    isOffline: true,
    steps: [
      pressControl('Make private'),
      pressControl('Make it private'),
      waitForText('Still public'),
    ],
  },
};
