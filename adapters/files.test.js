import { File, Paths } from 'expo-file-system';
import { files } from './files';

jest.mock('react-native-blob-util', () => ({}));

const PHOTO_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);

function createCachedPhoto() {
  const photo = new File(Paths.cache, 'resized.jpg');
  photo.write(PHOTO_BYTES);
  return photo;
}

test('a persisted photo outlives its cached source', async () => {
  const source = createCachedPhoto();

  const fileName = await files.persistPhoto(source.uri);
  source.delete();

  expect(await files.readBytes(files.getPhotoUri(fileName))).toEqual(PHOTO_BYTES);
});

test('persistPhoto returns a file name without the container path', async () => {
  const fileName = await files.persistPhoto(createCachedPhoto().uri);

  expect(fileName).toMatch(/^[\w-]+\.jpg$/);
});

test('deletePhoto removes the file', async () => {
  const fileName = await files.persistPhoto(createCachedPhoto().uri);

  await files.deletePhoto(fileName);

  expect(new File(files.getPhotoUri(fileName)).exists).toBe(false);
});

test('deletePhoto accepts a missing file', async () => {
  await expect(files.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});
