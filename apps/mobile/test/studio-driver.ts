import './studio-assets';
import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressControl } from './app-driver';

export async function recordSegment() {
  await pressControl('Record');
  await pressControl('Stop recording');
  await screen.findByRole('button', { name: 'Record' });
}

export async function selectSpeed(label: string) {
  await pressControl('Speed');
  await pressControl(label, 'radio');
  await pressControl('Speed');
}

export async function moveSlider(label: string, value: number) {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

/** Moves a trim handle by half a second, as a screen reader does. */
export async function stepTrimHandle(label: string, actionName: 'increment' | 'decrement') {
  await fireEvent(await screen.findByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function addText(text: string, opacityPercent = 100) {
  await pressControl('Text');
  await enterText('Your text', text);
  await moveSlider('Opacity', opacityPercent);
  await pressControl('Done');
  await screen.findByRole('button', { name: `Edit text: ${text}` });
}
