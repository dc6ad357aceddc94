import { buildBackup, buildBackupBrew, buildBackupBrews } from '../../testing/beanconquerorBackup';
import { respondWithError, stallRequest, SYNC_PATH } from '../responders';
import { buildRoute, type SceneTable } from '../scene';
import { fetchAsMaya } from '../seedRecords';
import { chooseFile, pressControl, scrollToEnd, waitForText, type Step } from '../steps';

const login = 'newcomer';
const settings = { login, route: buildRoute('Settings') };
const editProfile = { login, route: buildRoute('EditProfile') };
const password = { login, route: buildRoute('ChangePassword') };
const guidelines = { login, route: buildRoute('Guidelines') };
const sync = { login, route: buildRoute('SyncStatus') };
const fileImport = { login, route: buildRoute('Import') };
const openVisibilitySheet = pressControl(/^New brews are/);

function chooseImportFile(content: unknown): Step {
  const buffer = Buffer.from(JSON.stringify(content));
  return chooseFile('Choose a file', { name: 'backup.json', mimeType: 'application/json', buffer });
}

const importOwnExport: Step = async page => chooseImportFile(await fetchAsMaya('/export'))(page);

const previewImport = [
  chooseImportFile(
    buildBackup({ BREWS: [buildBackupBrew({ grind_weight: 250 }), ...buildBackupBrews(80, 2)] }),
  ),
  waitForText('Ready to bring over'),
];

export const settingsScenes: SceneTable = {
  settings,
  'settings-longest': { ...settings, hasLongestTexts: true },
  'settings-offline': { ...settings, login: 'curator', isOffline: true, steps: [scrollToEnd] },
  'settings-visibility-sheet': { ...settings, steps: [openVisibilitySheet] },
  'settings-public-sheet': {
    ...settings,
    steps: [openVisibilitySheet, pressControl(/^Public/, 'radio'), waitForText('Keep them')],
  },
  'settings-sign-out-sheet': {
    isOffline: true,
    steps: [
      pressControl('Quick Log'),
      pressControl('Profile', 'tab'),
      pressControl('Settings'),
      scrollToEnd,
      pressControl('Sign out'),
    ],
  },

  'edit-profile': editProfile,
  'edit-profile-longest': { ...editProfile, hasLongestTexts: true },
  password,
  'password-invalid': { ...password, steps: [pressControl('Save password')] },
  'delete-account': { login, route: buildRoute('DeleteAccount') },
  guidelines,
  'guidelines-offline': { ...guidelines, isOffline: true, steps: [scrollToEnd] },

  sync,
  'sync-offline': { ...sync, isOffline: true },
  'sync-loading': { ...sync, skipsRestore: true, responses: { [SYNC_PATH]: stallRequest } },
  'sync-error': {
    ...sync,
    skipsRestore: true,
    responses: { [SYNC_PATH]: respondWithError(500, 'internal_error') },
  },

  import: fileImport,
  'import-offline': { ...fileImport, isOffline: true },
  'import-error': { ...fileImport, steps: [chooseImportFile([])] },
  'import-empty': { route: fileImport.route, steps: [importOwnExport, waitForText('Nothing new')] },
  'import-preview': { ...fileImport, steps: previewImport },
  'import-warning-sheet': { ...fileImport, steps: [...previewImport, pressControl(/to notes/)] },
  'import-done': { ...fileImport, steps: [...previewImport, pressControl(/^Import \d+/)] },
};
