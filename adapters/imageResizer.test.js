import { ImageManipulator } from 'expo-image-manipulator';
import { imageResizer } from './imageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('./temporaryFiles', () => ({
  moveToTemporaryDirectory: async uri => uri.replace('/tmp/', '/temporary/'),
}));

// The saved file's name records the options that it was saved with.
function createContext(size) {
  const saveAsync = async ({ compress, format }) => ({
    ...size,
    uri: `/tmp/${compress}.${format}`,
  });
  return {
    resize: createContext,
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
}

test('resizePhoto saves a 12-megapixel photo as a 1,600 px JPEG of quality 0.7', async () => {
  ImageManipulator.manipulate.mockReturnValue(createContext({ width: 3024, height: 4032 }));

  const photo = await imageResizer.resizePhoto('file:///tmp/photo.heic');

  expect(photo).toEqual({
    uri: '/temporary/0.7.jpeg',
    width: 1200,
    height: 1600,
  });
});
