import { Alert } from 'react-native';

const PHONE_CONTROL_STYLES = `
  input, textarea { outline: none }
  textarea { field-sizing: content }
  :has(+ input[role='switch']) { background-color: white !important }
`;

/** Gives react-native-web's inputs and switches the look of a phone's, and implements its empty `Alert.alert`. */
export function installBrowserControls(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_CONTROL_STYLES}</style>`);

  Alert.alert = (title, message, buttons = []) => {
    const isConfirmed = window.confirm([title, message].filter(Boolean).join('\n\n'));
    buttons.find(({ style }) => (isConfirmed ? style !== 'cancel' : style === 'cancel'))?.onPress?.();
  };
}
