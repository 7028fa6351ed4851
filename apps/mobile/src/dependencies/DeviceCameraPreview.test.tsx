import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type CameraSession, DeviceCameraPreview } from './DeviceCameraPreview';

/** As on iOS, a recording starts some time after `recordAsync`, and an earlier `stopRecording` is ignored. */
const mockNativeView = {
  isRecording: false,
  resolveRecording: undefined,
  recordAsync: () => new Promise((resolve) => (mockNativeView.resolveRecording = resolve)),
  stopRecording: () => {
    if (mockNativeView.isRecording) mockNativeView.resolveRecording({ uri: 'file:///clip.mov' });
    mockNativeView.isRecording = false;
  },
};
jest.mock('expo-camera', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockNativeView);
    return createElement('CameraView', { ...props, testID: 'camera' });
  }
  return { CameraView };
});
jest.mock('./read-video-file', () => ({ readVideoFile: async () => 1 }));
jest.useFakeTimers();

const PROPS = { mediaType: 'video', isTorchOn: false, zoom: 0, onReady: jest.fn(), onError: jest.fn() } as const;

async function openCamera(): Promise<CameraSession> {
  mockNativeView.isRecording = false;
  await render(<DeviceCameraPreview key="back" facing="back" {...PROPS} />);
  await act(() => jest.runOnlyPendingTimers());
  await fireEvent(screen.getByTestId('camera'), 'cameraReady');
  return PROPS.onReady.mock.lastCall[0];
}

function startNativeRecording() {
  mockNativeView.isRecording = true;
  return fireEvent(screen.getByTestId('camera'), 'recordingProgress');
}

it('ends a recording that was stopped before the camera started it', async () => {
  const session = await openCamera();
  void session.recordVideo();
  session.stopRecording();

  await startNativeRecording();

  expect(mockNativeView.isRecording).toBe(false);
});

it('does not apply a stop to the next recording', async () => {
  const session = await openCamera();
  const firstRecording = session.recordVideo();
  await startNativeRecording();
  session.stopRecording();
  await firstRecording;

  void session.recordVideo();
  await startNativeRecording();

  expect(mockNativeView.isRecording).toBe(true);
});

it('does not mount a native view in the commit that removes the previous one', async () => {
  await openCamera();

  await screen.rerender(<DeviceCameraPreview key="front" facing="front" {...PROPS} />);

  expect(screen.queryByTestId('camera')).toBeNull();
});
