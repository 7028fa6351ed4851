import { Alert, Linking } from 'react-native';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to true. */
  isDestructive?: boolean;
  onConfirm: () => void;
}

export function confirmAction({ title, message, confirmLabel, isDestructive = true, onConfirm }: Confirmation): void {
  Alert.alert(
    title,
    message,
    [
      { text: 'Cancel', style: 'cancel' },
      { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => onConfirm() },
    ],
    { cancelable: true },
  );
}

/** Explains a refused permission, and offers to open the system settings. */
export function showPermissionAlert(title: string, message: string): void {
  confirmAction({
    title,
    message,
    confirmLabel: 'Open settings',
    isDestructive: false,
    onConfirm: () => void Linking.openSettings(),
  });
}
