import { getProfilePath, parseProfileUrl } from '@short-video/contract/sharing';
import { useMutation } from '@tanstack/react-query';
import { scanFromURLAsync } from 'expo-camera';
import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { Button } from '../../ui/Button';
import { playHaptic } from '../../ui/haptics';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { usePublicUrl } from '../sharing/use-public-url';
import { ScannerView } from './ScannerView';

export function ScanScreen(): ReactNode {
  const { mediaLibrary } = useDependencies();
  const publicUrl = usePublicUrl();
  const isVisible = useIsScreenVisible();
  const [errorMessage, setErrorMessage] = useState<string>();
  // The camera reports a code on every frame, until the screen is gone.
  const hasOpenedProfile = useRef(false);

  function openProfile(scannedTexts: string[]): void {
    if (hasOpenedProfile.current) return;
    if (scannedTexts.length === 0) return setErrorMessage('There’s no QR code in that image.');
    const userId = scannedTexts.map((text) => parseProfileUrl(text, publicUrl)).find(Boolean);
    if (!userId) return setErrorMessage('That code isn’t a profile in this community.');

    hasOpenedProfile.current = true;
    playHaptic();
    router.replace(getProfilePath(userId));
  }

  const imageScan = useMutation({
    mutationFn: async () => {
      const image = await mediaLibrary.pickMedia(['image']);
      if (image) openProfile((await scanFromURLAsync(image.uri, ['qr'])).map((code) => code.data));
    },
  });

  return (
    <Screen title="Scan a code">
      <ScannerView isActive={isVisible} onScan={(text) => openProfile([text])} />
      <View style={styles.footer}>
        <Text role="alert" aria-live="polite" color={errorMessage ? 'danger' : 'textMuted'} isCentered>
          {errorMessage ?? 'Scan someone’s QR code to open their profile.'}
        </Text>
        <Button
          label="Choose from gallery"
          icon="images-outline"
          variant="secondary"
          isLoading={imageScan.isPending}
          onPress={imageScan.mutate}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.md, padding: spacing.lg } });
