import type { ReactElement } from 'react';
import { hasPhoto, type PhotoFields } from '../../domain/records';
import { usePlatform } from '../../platform/PlatformProvider';
import { Photo } from '../Photo';

interface RecordPhotoProps {
  record: PhotoFields;
  label: string;
  expandable?: boolean;
  className: string;
}

/** The photo of a bag or brew, whether or not it has been uploaded. */
export function RecordPhoto({ record, ...photoProps }: RecordPhotoProps): ReactElement | null {
  const { files } = usePlatform();
  if (!hasPhoto(record)) {
    return null;
  }
  const uri = record.localPhoto && files.getPhotoUri(record.localPhoto.fileName);
  return <Photo mediaKey={record.photoKey} uri={uri} {...photoProps} />;
}
