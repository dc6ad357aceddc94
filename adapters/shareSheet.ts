import Share from 'react-native-share';
import type { ShareSheet } from '../platform/shareSheet';

export const shareSheet: ShareSheet = {
  shareFile: async ({ uri, fileName, mimeType }) => {
    await Share.open({ url: uri, filename: fileName, type: mimeType, failOnCancel: false });
  },
};
