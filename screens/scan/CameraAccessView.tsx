import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';

const PERMISSION_TEXTS = {
  title: 'Let Peaberry see the bag',
  message:
    "The camera reads the roaster, name and origin so you don't have to type them. Your photos stay private.",
};

const CONTENT_BY_STATUS = {
  undetermined: { ...PERMISSION_TEXTS, icon: Camera, actionLabel: 'Continue' },
  denied: { ...PERMISSION_TEXTS, icon: CameraOff, actionLabel: 'Open settings' },
  failed: {
    title: "The camera didn't start",
    message: 'Another app may be using it. You can also choose a photo or type the details.',
    icon: CameraOff,
    actionLabel: 'Try again',
  },
};

interface CameraAccessViewProps {
  title: string;
  status: keyof typeof CONTENT_BY_STATUS;
  onResolve: () => void;
  onEnterManually: () => void;
  onPickPhoto: () => void;
  onClose: () => void;
}

export function CameraAccessView({
  title,
  status,
  onResolve,
  onEnterManually,
  onPickPhoto,
  onClose,
}: CameraAccessViewProps): ReactElement {
  const { actionLabel, ...content } = CONTENT_BY_STATUS[status];
  return (
    <Screen header={<NavigationBar title={title} onClose={onClose} />}>
      <EmptyView {...content} iconVariant="accent">
        <Button label={actionLabel} onPress={onResolve} />
        <Button label="Enter it manually" variant="secondary" onPress={onEnterManually} />
        <TextButton label="Choose a photo" onPress={onPickPhoto} />
      </EmptyView>
    </Screen>
  );
}
