import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { buildPhotoFields, hasPhoto, type PhotoFields } from '../../../domain/records';
import { pickResizedPhoto } from '../../../platform/pickResizedPhoto';
import { usePlatform } from '../../../platform/PlatformProvider';
import { FieldError } from '../../FieldError';
import { FormTextField } from '../../FormTextField';
import { IconButton } from '../../IconButton';
import { RecordPhoto } from '../RecordPhoto';
import type { BrewFormControl } from './brewFormControl';

interface NotesFieldProps {
  control: BrewFormControl;
  /** The photo of the edited brew, shown until the user replaces or removes it. */
  savedPhoto: PhotoFields | undefined;
}

export function NotesField({ control, savedPhoto }: NotesFieldProps): ReactElement {
  const platform = usePlatform();
  const { field } = useController({ control, name: 'photoChange' });
  const [photoStatus, setPhotoStatus] = useState<'idle' | 'loading' | 'failed'>('idle');
  const photo = field.value === null ? savedPhoto : buildPhotoFields(field.value.fileName);

  async function attachPhoto(): Promise<void> {
    setPhotoStatus('loading');
    try {
      const pickedPhoto = await pickResizedPhoto(platform);
      if (pickedPhoto !== null) {
        field.onChange({ fileName: await platform.files.persistPhoto(pickedPhoto.uri) });
      }
      setPhotoStatus('idle');
    } catch (error) {
      platform.crashReporter.reportError(error);
      setPhotoStatus('failed');
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Notes on this cup…"
        multiline
        trailing={
          <IconButton
            variant="plain"
            icon={ImagePlus}
            label="Choose a photo"
            loading={photoStatus === 'loading'}
            onPress={() => void attachPhoto()}
            className="-mr-3 self-start"
          />
        }
      />
      {photoStatus === 'failed' && (
        <FieldError message="We couldn't use that photo. Try another one." />
      )}
      {photo && hasPhoto(photo) && (
        <View>
          <RecordPhoto
            record={photo}
            label="Photo of this brew"
            expandable
            className="h-44 rounded-card"
          />
          <IconButton
            icon={X}
            label="Remove photo"
            onPress={() => field.onChange({ fileName: null })}
            className="absolute right-2 top-2"
          />
        </View>
      )}
    </>
  );
}
