/** The state that react-native-incall-manager's native modules keep. The routes follow its Android module. */
const INITIAL_STATE = {
  /** null without a session. */
  media: null as string | null,
  ringback: null as string | null,
  isRingtonePlaying: false,
  hasBluetoothPermission: false,
  connectedHeadsets: [] as string[],
  /** Whether the Bluetooth permission was granted when the session started. */
  isBluetoothStarted: false,
  selectedRoute: null as string | null,
};

export const nativeState = { ...INITIAL_STATE };

export function resetNativeState() {
  Object.assign(nativeState, INITIAL_STATE);
}

function listHeadsetRoutes() {
  const routes = nativeState.isBluetoothStarted ? ['BLUETOOTH', 'WIRED_HEADSET'] : ['WIRED_HEADSET'];
  return routes.filter((route) => nativeState.connectedHeadsets.includes(route));
}

function selectRoute(route: string) {
  if (['SPEAKER_PHONE', 'EARPIECE', ...listHeadsetRoutes()].includes(route)) nativeState.selectedRoute = route;
}

export function getAudioRoute() {
  const defaultRoute = nativeState.media === 'video' ? 'SPEAKER_PHONE' : 'EARPIECE';
  return nativeState.selectedRoute ?? listHeadsetRoutes()[0] ?? defaultRoute;
}

export default {
  start: ({ media }) => {
    if (nativeState.media) return;
    Object.assign(nativeState, { media, selectedRoute: null, isBluetoothStarted: nativeState.hasBluetoothPermission });
  },
  stop: () => Object.assign(nativeState, { media: null, ringback: null, isBluetoothStarted: false }),
  setForceSpeakerphoneOn: (isOn: boolean) => selectRoute(isOn ? 'SPEAKER_PHONE' : 'EARPIECE'),
  chooseAudioRoute: async (route: string) => selectRoute(route),
  startRingback: (ringback: string) => (nativeState.ringback = ringback),
  stopRingback: () => (nativeState.ringback = null),
  startRingtone: () => (nativeState.isRingtonePlaying = true),
  stopRingtone: () => (nativeState.isRingtonePlaying = false),
};
