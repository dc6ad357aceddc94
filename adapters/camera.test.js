import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState } from 'react-native';
import { useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'VisionCamera',
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
  useObjectOutput: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/tmp/bag 1.jpg' }) }),
}));
jest.mock('./temporaryFiles', () => ({
  moveToTemporaryDirectory: async uri => uri.replace('/tmp/', '/temporary/'),
}));

function renderCamera({ hasTorch = true, ...props } = {}) {
  useCameraDevice.mockReturnValue({ hasTorch });
  render(<camera.View isActive isTorchOn {...props} />);
}

describe('usePermission', () => {
  test.each([
    ['granted', { hasPermission: true, canRequestPermission: false }],
    ['undetermined', { hasPermission: false, canRequestPermission: true }],
    ['denied', { hasPermission: false, canRequestPermission: false }],
  ])('reports %s for %j', (expected, permission) => {
    useCameraPermission.mockReturnValue(permission);

    const { result } = renderHook(camera.usePermission);

    expect(result.current.status).toBe(expected);
  });

  test('reports denied after a refusal that Android would let the app repeat', async () => {
    useCameraPermission.mockReturnValue({
      canRequestPermission: true,
      requestPermission: async () => false,
    });
    const { result } = renderHook(camera.usePermission);

    await act(result.current.requestPermission);

    expect(result.current.status).toBe('denied');
  });
});

describe('View', () => {
  test('capturePhoto resolves to the URI of a temporary file', async () => {
    const ref = createRef();
    renderCamera({ ref });

    await expect(ref.current.capturePhoto()).resolves.toBe('file:///temporary/bag%201.jpg');
  });

  test('the camera pauses while the app is in the background', () => {
    renderCamera();
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    act(() => emitState('background'));

    expect(screen.root).toHaveProp('isActive', false);
  });

  test('no torch command is sent before the session runs', () => {
    renderCamera();

    expect(screen.root.props.torchMode).toBeUndefined();
  });

  test('the torch turns on once the session runs', () => {
    renderCamera();

    fireEvent(screen.root, 'started');

    expect(screen.root).toHaveProp('torchMode', 'on');
  });

  test('no torch command is sent to a device without a torch', () => {
    renderCamera({ hasTorch: false });

    fireEvent(screen.root, 'started');

    expect(screen.root.props.torchMode).toBeUndefined();
  });
});
