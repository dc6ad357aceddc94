import type { ShareSheet } from '../../platform/shareSheet';

/** Saves the file as a browser download. */
export const shareSheet: ShareSheet = {
  shareFile: async ({ uri, fileName }) => {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
