import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import ImageIcon from 'lucide-react-native/icons/image';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { NavigationBar } from '../../components/NavigationBar';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useVoiceOverAnnouncement } from '../../components/useVoiceOverAnnouncement';
import type { CameraHandle } from '../../platform/camera';
import { usePlatform } from '../../platform/PlatformProvider';
import { CaptionedButton } from './CaptionedButton';
import { ScanLayout } from './ScanLayout';

const BARCODE_FOUND_TEXT = 'Barcode found';

interface CaptureViewProps {
  title: string;
  hasBarcode: boolean;
  onBarcodeRead: (barcode: string) => void;
  /** Receives the function that takes the photo, and handles its failure. */
  onCapture: (capturePhoto: CameraHandle['capturePhoto']) => Promise<void>;
  onCameraError: () => void;
  onPickPhoto: () => void;
  onEnterManually: () => void;
  onClose: () => void;
}

export function CaptureView({
  title,
  hasBarcode,
  onBarcodeRead,
  onCapture,
  onCameraError,
  onPickPhoto,
  onEnterManually,
  onClose,
}: CaptureViewProps): ReactElement {
  const { camera, haptics } = usePlatform();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  useVoiceOverAnnouncement(hasBarcode ? BARCODE_FOUND_TEXT : null);

  async function handleShutterPress(): Promise<void> {
    if (cameraRef.current === null) {
      return;
    }
    haptics.playEffect('impact');
    setIsCapturing(true);
    await onCapture(cameraRef.current.capturePhoto);
    setIsCapturing(false);
  }

  const preview = (
    <camera.View
      ref={cameraRef}
      isActive={isFocused}
      isTorchOn={isTorchOn}
      onBarcodeRead={onBarcodeRead}
      onError={onCameraError}
      style={StyleSheet.absoluteFill}
    />
  );
  const torchButton = (
    <IconButton
      icon={Flashlight}
      label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
      variant={isTorchOn ? 'accent' : 'surface'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <ScanLayout
      background={preview}
      navigationBar={<NavigationBar title={title} onClose={onClose} actions={torchButton} />}
    >
      <View className="items-center gap-2">
        <View aria-live="polite" className="min-h-7">
          {hasBarcode && <Badge label={BARCODE_FOUND_TEXT} variant="success" icon={ScanBarcode} />}
        </View>
        <Typography variant="bodyStrong" className="text-center">
          Fit the label inside the frame
        </Typography>
      </View>
      <View className="flex-row items-center justify-between px-2">
        <CaptionedButton icon={ImageIcon} label="Photos" onPress={onPickPhoto} />
        <Touchable
          aria-label="Take photo"
          disabled={isCapturing}
          onPress={() => void handleShutterPress()}
          className="h-20 w-20 rounded-full border-4 border-white p-1"
        >
          <View className="h-full w-full rounded-full bg-white" />
        </Touchable>
        <CaptionedButton icon={Keyboard} label="Type it" onPress={onEnterManually} />
      </View>
    </ScanLayout>
  );
}
