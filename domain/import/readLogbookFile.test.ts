import { strToU8, zipSync } from 'fflate';
import {
  buildBackup,
  buildBackupBean,
  buildBackupBrews,
  buildConfig,
  encodeJson,
} from '../../dev/testing/beanconquerorBackup';
import { planImport } from '../../dev/testing/planImport';
import { MAX_IMPORT_MB } from './importError';

const MAIN_FILE = { 'Beanconqueror.json': encodeJson(buildBackup()) };
const INDENTED_TEXT = JSON.stringify(buildBackup(), null, 2);
const OVERSIZE_BYTES = MAX_IMPORT_MB * 1024 * 1024 + 1;

/** Overwrites the uncompressed size in the central directory of a one-entry archive. */
function buildOversizeArchive() {
  const archive = Buffer.from(zipSync({ 'Beanconqueror.json': new Uint8Array(8) }, { level: 0 }));
  archive.writeUInt32LE(OVERSIZE_BYTES, archive.indexOf('PK\x01\x02') + 24);
  return archive;
}

test.each([
  ['Windows line ends', strToU8(INDENTED_TEXT.replaceAll('\n', '\r\n'))],
  ['a byte order mark', strToU8(`\ufeff${INDENTED_TEXT}`)],
  ['surrounding blank lines', strToU8(`\n\n${INDENTED_TEXT}\n\n`)],
  ['a deflated archive', zipSync(MAIN_FILE)],
  ['a stored archive', zipSync(MAIN_FILE, { level: 0 })],
  [
    'a directory in an archive',
    zipSync({ backup: MAIN_FILE, '__MACOSX/backup/._Beanconqueror.json': strToU8('x') }),
  ],
])('the same backup with %s gives the same records', (_name, bytes) => {
  expect(planImport(bytes)).toEqual(planImport(buildBackup()));
});

test('chunk files are joined with the main file', () => {
  const plan = planImport(
    zipSync({
      'Beanconqueror_Brews_2.json': encodeJson(buildBackupBrews(1, 4)),
      'Beanconqueror_Brews_1.json': encodeJson(buildBackupBrews(2, 2)),
      'Beanconqueror_Beans_1.json': encodeJson([
        buildBackupBean({ config: buildConfig('bean-2') }),
      ]),
      ...MAIN_FILE,
    }),
  );

  expect([plan.bags.length, plan.brews.length, plan.mayBeIncomplete]).toEqual([2, 4, false]);
});

test('a gap in the chunk numbers gives a warning and keeps the later chunks', () => {
  const plan = planImport(
    zipSync({ ...MAIN_FILE, 'Beanconqueror_Brews_2.json': encodeJson(buildBackupBrews(1, 2)) }),
  );

  expect([plan.brews.length, plan.mayBeIncomplete]).toEqual([2, true]);
});

test.each([
  [500, true],
  [501, false],
])('a bare file with %d brews has mayBeIncomplete %p', (brewCount, expected) => {
  expect(planImport(buildBackup({ BREWS: buildBackupBrews(brewCount) })).mayBeIncomplete).toBe(
    expected,
  );
});

test.each([
  ['an empty file', 'empty', new Uint8Array()],
  ['a photo', 'unknownFormat', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10)],
  ['a CSV file', 'unknownFormat', strToU8('dose;water\n18;300')],
  ["another app's JSON", 'unknownFormat', encodeJson({ recipes: [] })],
  ['an archive of other files', 'unknownFormat', zipSync({ 'notes.txt': strToU8('x') })],
  ['an Excel export', 'spreadsheet', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  ['a single brew', 'partialBackup', encodeJson({ bean: {}, brew: {}, brewFlow: {} })],
  ['a chunk file', 'partialBackup', encodeJson(buildBackupBrews(2))],
  ['truncated JSON', 'damaged', strToU8(INDENTED_TEXT.slice(0, -5))],
  ['a truncated archive', 'damaged', zipSync(MAIN_FILE).slice(0, -30)],
  ['Latin-1 text', 'notUtf8', Buffer.from(INDENTED_TEXT, 'latin1')],
  ['UTF-16 text', 'notUtf8', Buffer.from(`\ufeff${INDENTED_TEXT}`, 'utf16le')],
  ['a backup without records', 'noRecords', encodeJson({ SETTINGS: [{}] })],
  ['a newer export', 'newerFormat', encodeJson({ formatVersion: 2, bags: [] })],
  ['a file over the size limit', 'tooLarge', new Uint8Array(OVERSIZE_BYTES)],
  ['an archive that inflates past the size limit', 'tooLarge', buildOversizeArchive()],
])('%s is refused as %s', (_name, reason, bytes) => {
  expect(() => planImport(bytes)).toThrow(`import failed with reason ${reason}`);
});
