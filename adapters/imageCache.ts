import { Image } from 'expo-image';
import type { ImageCache } from '../platform/imageCache';

export const imageCache: ImageCache = {
  clear: async () => {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
