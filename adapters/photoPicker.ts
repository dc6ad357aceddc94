import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../platform/photoPicker';
import { moveToTemporaryDirectory } from './temporaryFiles';

export const photoPicker: PhotoPicker = {
  pickPhoto: async () => {
    const { didCancel, assets, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      // Makes iOS convert HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (uri === undefined) {
      throw new Error(`launchImageLibrary returned no photo, errorCode ${errorCode}`);
    }
    return moveToTemporaryDirectory(uri);
  },
};
