import { createElement, useImperativeHandle, useState, type ReactElement } from 'react';
import type {
  Camera,
  CameraPermission,
  CameraPermissionStatus,
  CameraViewProps,
} from '../../platform/camera';

export interface TestCamera extends Camera {
  /** The user's answer to the system permission prompt. */
  answerPermissionPrompt: jest.Mock<Promise<CameraPermissionStatus>, []>;
  capturePhoto: jest.Mock<Promise<string>, []>;
}

/** The view has the test id `camera` and takes `fireEvent(view, 'barcodeRead' | 'error', value)`. */
export function createTestCamera(initialStatus: CameraPermissionStatus): TestCamera {
  const answerPermissionPrompt = jest.fn(async (): Promise<CameraPermissionStatus> => 'granted');
  const capturePhoto = jest.fn(async () => 'file:///tmp/captured.jpg');
  let storedStatus = initialStatus;

  function usePermission(): CameraPermission {
    const [status, setStatus] = useState(storedStatus);
    return {
      status,
      requestPermission: async () => {
        storedStatus = await answerPermissionPrompt();
        setStatus(storedStatus);
      },
    };
  }

  function TestCameraView({ ref, ...props }: CameraViewProps): ReactElement {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    return createElement('Camera', { testID: 'camera', ...props });
  }

  return {
    answerPermissionPrompt,
    capturePhoto,
    openSettings: jest.fn(async () => {}),
    usePermission,
    View: TestCameraView,
  };
}
