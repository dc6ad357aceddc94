import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { buildPhotoFields, hasPhoto, type PhotoFields } from '../../../domain/records';
import { usePlatform } from '../../../platform/PlatformProvider';
import { FormTextField } from '../../FormTextField';
import { IconButton } from '../../IconButton';
import { usePhotoChooser } from '../../usePhotoChooser';
import { RecordPhoto } from '../RecordPhoto';
import type { BrewFormControl } from './brewFormControl';

interface NotesFieldProps {
  control: BrewFormControl;
  /** The photo of the edited brew, shown until the user replaces or removes it. */
  savedPhoto: PhotoFields | undefined;
}

export function NotesField({ control, savedPhoto }: NotesFieldProps): ReactElement {
  const { files } = usePlatform();
  const { field } = useController({ control, name: 'photoChange' });
  const { isChoosing, choosePhoto } = usePhotoChooser(async ({ uri }) =>
    field.onChange({ fileName: await files.persistPhoto(uri) }),
  );
  const photo = field.value === null ? savedPhoto : buildPhotoFields(field.value.fileName);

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
            loading={isChoosing}
            onPress={choosePhoto}
            className="-mr-3 self-start"
          />
        }
      />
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
