import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitPhotoSize, PHOTO_JPEG_QUALITY, type ImageResizer } from '../platform/imageResizer';
import { moveToTemporaryDirectory } from './temporaryFiles';

export const imageResizer: ImageResizer = {
  resizePhoto: async sourceUri => {
    const context = ImageManipulator.manipulate(sourceUri);
    // The first render decodes the file (HEIC included) and applies its EXIF orientation.
    const original = await context.renderAsync();
    const resized = await context.resize(fitPhotoSize(original)).renderAsync();
    const {
      uri: savedUri,
      width,
      height,
    } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    // A decoded photo holds tens of megabytes until it is released or garbage collected.
    [original, resized, context].forEach(nativeObject => nativeObject.release());
    const uri = await moveToTemporaryDirectory(savedUri);
    return { uri, width, height };
  },
};
