import { CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactNode, useEffect, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { getCameraFailureProps } from '../../ui/camera-failure';
import { EmptyState } from '../../ui/EmptyState';
import { colors, radii } from '../../ui/theme';

/** Holds the camera only while `isActive`. */
export function ScannerView({ isActive, onScan }: { isActive: boolean; onScan: (text: string) => void }): ReactNode {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [hasFailed, setHasFailed] = useState(false);
  const isRefused = permission?.granted === false;
  // The user may have returned from the system settings.
  useEffect(() => {
    if (isActive && isRefused) void refreshPermission();
  }, [isActive, isRefused, refreshPermission]);

  if (isRefused) {
    return (
      <EmptyState
        icon="camera-outline"
        title="Allow camera access"
        message="The app needs your camera to scan a code."
        action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
      />
    );
  }
  if (hasFailed) {
    return <EmptyState {...getCameraFailureProps(() => setHasFailed(false))} />;
  }
  return (
    <View style={styles.preview}>
      {permission?.granted && isActive && (
        <CameraView
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.frame} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  frame: {
    width: '66%',
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.lg,
    // Dims everything outside the frame.
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
});
