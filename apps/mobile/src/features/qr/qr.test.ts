import { userRoutes } from '@short-video/contract/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { scanFromURLAsync } from 'expo-camera';
import jsQR from 'jsqr';
import { NativeModules } from 'react-native';
import { pressControl, setAppState } from '../../../test/app-driver';
import { buildUser } from '../../../test/builders';
import { mockRoute, openScreen, SERVER_URL } from '../../../test/mock-server';

const mockPermission = { granted: true };
jest.mock('expo-camera', () => ({
  CameraView: (props) => jest.requireActual('react').createElement('CameraView', { ...props, testID: 'camera' }),
  useCameraPermissions: () => [mockPermission, jest.fn(), jest.fn()],
  scanFromURLAsync: jest.fn(),
}));
NativeModules.RNSVGSvgViewModule.toDataURL = (_handle, _options, callback) => callback('iVBORw==');

const me = buildUser();
const leo = buildUser({ handle: 'leo' });

beforeEach(() => {
  mockPermission.granted = true;
  mockRoute(userRoutes.getProfile, () => leo);
});

/** Draws the rendered path with Skia, and returns the text that jsQR reads from the pixels. */
function decodeRenderedCode() {
  const { CanvasKit } = global;
  const size = 1000;
  const [{ props }] = screen.container.queryAll(({ type }) => type === 'RNSVGPath');
  const canvas = CanvasKit.MakeCanvas(size, size);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, size, size);
  context.translate(100, 100);
  context.lineWidth = props.strokeWidth;
  context.stroke(canvas.makePath2D(props.d));
  return jsQR(context.getImageData(0, 0, size, size).data, size, size)?.data;
}

describe('the QR screen', () => {
  async function openQrScreen() {
    const phone = await openScreen('/profile', me);
    await pressControl('QR code');
    await screen.findByLabelText('QR code of @ada');
    return phone;
  }

  it('renders a code that decodes to the profile URL', async () => {
    await openQrScreen();

    expect(decodeRenderedCode()).toBe(`${SERVER_URL}/users/${me.id}`);
  });

  it.each([
    ['Save code', (phone) => phone.mediaLibrary.savedUris],
    ['Share code', (phone) => phone.sharing.sharedUris],
  ])('writes the exported image for %s', async (label, getUris) => {
    const phone = await openQrScreen();

    await pressControl(label);

    await waitFor(() => expect([...phone.fileSystem.readFile(getUris(phone)[0])]).toEqual([0x89, 0x50, 0x4e, 0x47]));
  });
});

describe('the scanner', () => {
  async function scanWithCamera(data: string) {
    await openScreen('/scan', me);
    await fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data });
  }

  async function scanGalleryImage(codes) {
    jest.mocked(scanFromURLAsync).mockResolvedValue(codes);
    const phone = await openScreen('/scan', me);
    phone.mediaLibrary.setNextPick(new Uint8Array(1), { type: 'image' });
    await pressControl('Choose from gallery');
  }

  it('opens a profile from the camera', async () => {
    await scanWithCamera(`${SERVER_URL}/users/${leo.id}`);

    expect(await screen.findByRole('heading', { name: '@leo' })).toBeOnTheScreen();
  });

  it('opens a profile from a gallery image', async () => {
    await scanGalleryImage([{ data: `${SERVER_URL}/users/${leo.id}` }]);

    expect(await screen.findByRole('heading', { name: '@leo' })).toBeOnTheScreen();
  });

  it('refuses a profile of another server', async () => {
    await scanWithCamera(`https://other.example/users/${leo.id}`);

    expect(screen.getByRole('alert')).toHaveTextContent('That code isn’t a profile in this community.');
  });

  it('says when an image has no code', async () => {
    await scanGalleryImage([]);

    expect(await screen.findByText('There’s no QR code in that image.')).toBeOnTheScreen();
  });

  it('offers the system settings after a refused permission', async () => {
    mockPermission.granted = false;

    await openScreen('/scan', me);

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('starts the camera again after a failure', async () => {
    await openScreen('/scan', me);
    await fireEvent(await screen.findByTestId('camera'), 'mountError');

    await pressControl('Try again');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('releases the camera in the background', async () => {
    await openScreen('/scan', me);
    await screen.findByTestId('camera');

    await setAppState('background');

    expect(screen.queryByTestId('camera')).toBeNull();
  });
});
