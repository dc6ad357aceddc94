import type { ResizedPhoto } from './imageResizer';
import type { PlatformServices } from './platformServices';

/** Lets the user choose a library photo and resizes it. Resolves to null when they cancel. */
export async function pickResizedPhoto({
  photoPicker,
  imageResizer,
}: PlatformServices): Promise<ResizedPhoto | null> {
  const uri = await photoPicker.pickPhoto();
  return uri === null ? null : imageResizer.resizePhoto(uri);
}
