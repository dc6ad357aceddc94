export interface ImageCache {
  /** Removes every downloaded image from memory and disk. */
  clear: () => Promise<void>;
}
