const MAX_PHOTO_SIDE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.7;

export interface ImageSize {
  width: number;
  height: number;
}

/** A JPEG in a temporary directory. `Files.persistPhoto` keeps it. */
export interface ResizedPhoto extends ImageSize {
  uri: string;
}

export interface ImageResizer {
  /** Re-encodes the image at `uri` as an upright JPEG of at most MAX_PHOTO_SIDE_PX a side. */
  resizePhoto: (uri: string) => Promise<ResizedPhoto>;
}

/** Scales `size` down so that its longer side is at most MAX_PHOTO_SIDE_PX. Never scales up. */
export function fitPhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
