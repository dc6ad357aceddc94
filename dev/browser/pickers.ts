import type { DocumentPicker } from '../../platform/documentPicker';
import type { PhotoPicker } from '../../platform/photoPicker';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.item(0) ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const photoPicker: PhotoPicker = {
  pickPhoto: async () => {
    const file = await chooseFile('image/*');
    return file && URL.createObjectURL(file);
  },
};

export const documentPicker: DocumentPicker = {
  pickDocument: async () => {
    const file = await chooseFile('');
    return file && { name: file.name, sizeBytes: file.size, uri: URL.createObjectURL(file) };
  },
};
