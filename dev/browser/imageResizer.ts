import {
  fitPhotoSize,
  PHOTO_JPEG_QUALITY,
  type ImageResizer,
  type ImageSize,
} from '../../platform/imageResizer';
import { readBlob } from './files';

export function encodeJpeg(
  image: CanvasImageSource,
  { width, height }: ImageSize,
  quality: number,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

export const imageResizer: ImageResizer = {
  resizePhoto: async uri => {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const size = fitPhotoSize(bitmap);
    const jpeg = await encodeJpeg(bitmap, size, PHOTO_JPEG_QUALITY);
    return { ...size, uri: URL.createObjectURL(jpeg) };
  },
};
