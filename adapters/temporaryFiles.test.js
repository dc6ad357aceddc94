import { File, Paths } from 'expo-file-system';
import { clearTemporaryFiles, moveToTemporaryDirectory } from './temporaryFiles';

function createCachedFile(fileName) {
  const file = new File(Paths.cache, fileName);
  file.write('content');
  return file.uri;
}

test('moveToTemporaryDirectory leaves the content only at the new URI', async () => {
  const sourceUri = createCachedFile('photo.jpg');

  const uri = await moveToTemporaryDirectory(sourceUri);

  expect(await new File(uri).text()).toBe('content');
  expect(new File(sourceUri).exists).toBe(false);
});

test('clearTemporaryFiles deletes a moved file', async () => {
  const uri = await moveToTemporaryDirectory(createCachedFile('photo.jpg'));

  await clearTemporaryFiles();

  expect(new File(uri).exists).toBe(false);
});

test("clearTemporaryFiles keeps other libraries' cached files", async () => {
  const uri = createCachedFile('unsent-crash-report.json');

  await clearTemporaryFiles();

  expect(new File(uri).exists).toBe(true);
});
