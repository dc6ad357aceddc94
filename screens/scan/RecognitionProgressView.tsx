import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { NavigationBar } from '../../components/NavigationBar';
import { Photo } from '../../components/Photo';
import { Spinner } from '../../components/Spinner';
import { Typography } from '../../components/Typography';
import { useVoiceOverAnnouncement } from '../../components/useVoiceOverAnnouncement';
import { ScanLayout } from './ScanLayout';
import { ScanLine } from './ScanLine';

const STATUS_TEXT = 'Reading the label…';

interface RecognitionProgressViewProps {
  title: string;
  photoUri: string;
  onCancel: () => void;
  onClose: () => void;
}

export function RecognitionProgressView({
  title,
  photoUri,
  onCancel,
  onClose,
}: RecognitionProgressViewProps): ReactElement {
  useVoiceOverAnnouncement(STATUS_TEXT);

  return (
    <ScanLayout
      background={
        <Photo uri={photoUri} label="Your photo of the bag" className="absolute inset-0" />
      }
      navigationBar={<NavigationBar title={title} onClose={onClose} />}
      frameContent={<ScanLine />}
    >
      <View aria-live="polite" className="mt-9 flex-row items-center justify-center gap-2">
        <Spinner />
        <Typography variant="bodyStrong">{STATUS_TEXT}</Typography>
      </View>
      <Button
        label="Cancel"
        variant="secondary"
        onPress={onCancel}
        className="mb-3 w-44 self-center"
      />
    </ScanLayout>
  );
}
