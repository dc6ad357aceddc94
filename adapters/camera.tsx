import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import {
  Camera as VisionCamera,
  CommonResolutions,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { Camera, CameraPermission, CameraViewProps } from '../platform/camera';
import { appLifecycle } from './appLifecycle';
import { toFileUri } from './fileUri';
import { moveToTemporaryDirectory } from './temporaryFiles';
import { useBarcodeOutput } from './useBarcodeOutput';

function usePermission(): CameraPermission {
  const permission = useCameraPermission();
  // After a first refusal Android still reports a permission that can be requested.
  const [wasRefused, setWasRefused] = useState(false);

  async function requestPermission(): Promise<void> {
    const isGranted = await permission.requestPermission();
    setWasRefused(!isGranted);
  }

  if (permission.hasPermission) {
    return { status: 'granted', requestPermission };
  }
  const canRequest = permission.canRequestPermission && !wasRefused;
  return { status: canRequest ? 'undetermined' : 'denied', requestPermission };
}

function CameraView({
  ref,
  isActive,
  isTorchOn,
  onBarcodeRead,
  onError,
  style,
}: CameraViewProps): ReactElement {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });
  const barcodeOutput = useBarcodeOutput(onBarcodeRead);
  const [isForeground, setIsForeground] = useState(true);
  const [isSessionRunning, setIsSessionRunning] = useState(false);

  useEffect(() => appLifecycle.subscribe(setIsForeground), []);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return moveToTemporaryDirectory(toFileUri(filePath));
    },
  }));

  const shouldRun = isActive && isForeground;
  // Android fails every torch command, `off` included, without a torch or a running session.
  const canSetTorch = shouldRun && isSessionRunning && device?.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <VisionCamera
      device="back"
      outputs={[photoOutput, barcodeOutput]}
      isActive={shouldRun}
      torchMode={canSetTorch ? torchMode : undefined}
      // The accelerometer cannot tell the orientation of a phone that is held flat above a bag.
      orientationSource="interface"
      // Android's default SurfaceView supports neither view layering nor screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => setIsSessionRunning(true)}
      onStopped={() => setIsSessionRunning(false)}
      onError={onError}
      style={style}
    />
  );
}

export const camera: Camera = {
  usePermission,
  View: CameraView,
  openSettings: () => Linking.openSettings(),
};
