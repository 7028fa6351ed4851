import { getProfilePath } from '@short-video/contract/sharing';
import type { Profile } from '@short-video/contract/users';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { Svg } from 'react-native-svg';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useMe } from '../../session/MeProvider';
import { Avatar } from '../../ui/Avatar';
import { IconButton } from '../../ui/IconButton';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { UserName } from '../../ui/UserName';
import { useProfileQuery } from '../profile/use-profile-query';
import { ActionRow } from '../sharing/ActionRow';
import { useLinkActions } from '../sharing/use-link-actions';
import { usePublicUrl } from '../sharing/use-public-url';
import { useSaveToGallery } from '../sharing/use-save-to-gallery';

function ProfileCode({ profile }: { profile: Profile }): ReactNode {
  const { fileSystem, sharing } = useDependencies();
  const [svg, setSvg] = useState<Svg | null>(null);
  const codeSize = Math.round(0.32 * useWindowDimensions().height);
  const path = getProfilePath(profile.id);
  const url = usePublicUrl() + path;
  const linkActions = useLinkActions(path);
  const saveToGallery = useSaveToGallery();

  async function writePngFile(): Promise<string> {
    const base64 = await new Promise<string>((resolve) => svg?.toDataURL(resolve));
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    return fileSystem.writeCacheFile(`qr-${profile.handle}.png`, bytes);
  }
  const imageShare = useMutation({ mutationFn: async () => sharing.sharePngFile(await writePngFile()) });

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.card}>
          <Avatar user={profile} size={64} />
          <UserName user={profile} variant="title" />
          <Text color="textMuted">{`@${profile.handle}`}</Text>
          <View accessible role="img" aria-label={`QR code of @${profile.handle}`} style={styles.code}>
            {/* Scanners need a margin of four modules. */}
            <QRCode value={url} size={codeSize} quietZone={codeSize / 9} color={colors.onAccent} getRef={setSvg} />
          </View>
        </View>
      </ScrollView>
      <ActionRow
        actions={[
          ...linkActions,
          { label: 'Share code', icon: 'image-outline', onPress: imageShare.mutate },
          { label: 'Save code', icon: 'download-outline', onPress: () => saveToGallery(writePngFile) },
        ]}
      />
    </>
  );
}

export function QrScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const profileQuery = useProfileQuery(id);
  return (
    <Screen
      title="QR code"
      headerRight={<IconButton icon="scan" label="Scan a code" onPress={() => router.push('/scan')} />}
    >
      {id === me.id ? (
        <ProfileCode profile={me} />
      ) : (
        <QueryView query={profileQuery}>{(profile) => <ProfileCode profile={profile} />}</QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xxl },
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  code: { marginTop: spacing.md, overflow: 'hidden', borderRadius: radii.md },
});
