/** Starts the whole app, and simulates what the operating system does to it. */
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { Alert, AppState, StyleSheet } from 'react-native';
import { DependenciesContext } from '../src/dependencies/app-dependencies';
import type { Phone } from './phone';

/** Shorter than the window, as a list above the tab bar is. */
export const VIEW_LAYOUT = { x: 0, y: 0, width: 390, height: 760 };

const ROW_HEIGHT = 60;

const measuredContents = new WeakMap();
const appStateListeners = new Set<(state: string) => void>();

// Reanimated's Jest mock has no implementation of clamp.
jest.requireMock('react-native-reanimated').clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** A scroll view, and a view whose testID starts with `measured-`, fill the screen. Any other view is a row. */
function estimateHeight({ type, props, children }) {
  if (type === 'RCTScrollView' || props.testID?.startsWith('measured-')) return VIEW_LAYOUT.height;
  const childHeight = StyleSheet.flatten(children[0]?.props?.style)?.height;
  return typeof childHeight === 'number' ? childHeight : ROW_HEIGHT;
}

/** Jest has no layout engine, and LegendList shows no rows before their layout events. */
function emitLayoutEvents(container) {
  for (const element of container.queryAll(({ props }) => props.onLayout)) {
    const content = typeof element.children[0] === 'object' ? element.children[0] : element;
    if (measuredContents.get(element) === content) continue;
    measuredContents.set(element, content);
    element.props.onLayout({ nativeEvent: { layout: { ...VIEW_LAYOUT, height: estimateHeight(element) } } });
  }
}

export async function launchApp(phone: Phone, location = '/') {
  jest.spyOn(Alert, 'alert').mockClear();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  AppState.currentState = 'active';
  focusManager.setFocused(true);
  onlineManager.setOnline(phone.network.isConnected);

  const rendering = render(
    <Profiler id="app" onRender={() => void Promise.resolve().then(async () => emitLayoutEvents(await container))}>
      <DependenciesContext value={phone}>
        <ExpoRoot context={getMockContext('./src/app')} location={location} />
      </DependenciesContext>
    </Profiler>,
  );
  const container = rendering.then((result) => result.container);
  await container;
}

export async function relaunchApp(phone: Phone, location = '/') {
  await screen.unmount();
  await launchApp(phone, location);
}

export function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  return act(() => appStateListeners.forEach((listener) => listener(state)));
}

/** Connects or cuts the network for HTTP and for the socket, and reports it as NetInfo does. */
export function setConnected(phone: Phone, isConnected: boolean) {
  phone.network.isConnected = isConnected;
  return act(() => {
    if (isConnected) phone.realtime.connect();
    else phone.realtime.disconnect();
    jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });
  });
}

/** Waits for an enabled control, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressAlertButton(text: string) {
  const findButton = () => jest.mocked(Alert.alert).mock.lastCall?.[2]?.find((button) => button.text === text);
  await waitFor(() => expect(findButton()).toBeDefined());
  await act(() => findButton().onPress?.());
}
