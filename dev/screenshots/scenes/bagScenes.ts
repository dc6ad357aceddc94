import { replaceFields, SYNC_PATH } from '../responders';
import { buildRoute, type SceneTable } from '../scene';
import { FINISHED_BAG_ID, OPEN_BAG_ID } from '../seedRecords';
import { chooseFile, pressControl, scrollToEnd, waitForText } from '../steps';

const myBags = { route: buildRoute('MyBags') };
const openBag = { route: buildRoute('BagDetail', { bagId: OPEN_BAG_ID }) };
const unusedBag = {
  ...openBag,
  responses: { [SYNC_PATH]: replaceFields({ brews: [], weightG: null, roastDate: null }) },
};
const editBag = { route: buildRoute('EditBag', { bagId: OPEN_BAG_ID }) };
const showFinished = pressControl(/^Finished/, 'tab');
const openMenu = pressControl('More options');
const addPhoto = [
  openMenu,
  chooseFile('Add a photo', 'dev/public/bags/kibira-hill.jpg'),
  waitForText('pending'),
];

export const bagScenes: SceneTable = {
  bags: myBags,
  'bags-longest': { ...myBags, hasLongestTexts: true },
  'bags-empty': { ...myBags, login: 'newcomer' },
  'bags-finished': { ...myBags, steps: [showFinished] },
  'bags-finished-empty': { ...myBags, login: 'newcomer', steps: [showFinished] },

  bag: openBag,
  'bag-end': { ...openBag, steps: [scrollToEnd] },
  'bag-longest': { ...openBag, hasLongestTexts: true },
  'bag-empty': unusedBag,
  'bag-finished': { route: buildRoute('BagDetail', { bagId: FINISHED_BAG_ID }) },
  'bag-photo': { ...openBag, steps: addPhoto },
  'bag-menu': { ...openBag, steps: [openMenu] },
  'bag-amount-sheet': { ...openBag, steps: [pressControl('Correct amount')] },
  'bag-remove-photo-sheet': {
    ...openBag,
    steps: [...addPhoto, openMenu, pressControl('Remove photo'), waitForText('Keep it')],
  },
  'bag-delete-sheet': {
    ...unusedBag,
    steps: [openMenu, pressControl('Delete'), waitForText('Delete this bag?')],
  },
  'bag-edit': editBag,
  'bag-edit-longest': { ...editBag, hasLongestTexts: true },
};
