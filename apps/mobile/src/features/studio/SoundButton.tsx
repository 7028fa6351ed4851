import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { pickSound } from '../sounds/pick-sound';
import { type DraftSound, toDraftSound } from './edit-state';

interface SoundButtonProps extends Pick<DraftSound, 'isSynced'> {
  sound: DraftSound | undefined;
  onChange: (sound: DraftSound | undefined) => void;
}

export function SoundButton({ sound, isSynced, onChange }: SoundButtonProps): ReactNode {
  async function chooseSound(): Promise<void> {
    const pickedSound = await pickSound();
    if (pickedSound && pickedSound.id !== sound?.id) onChange(toDraftSound(pickedSound, { isSynced }));
  }

  return (
    <View style={styles.pill}>
      <Touchable
        aria-label={sound ? `Change sound: ${sound.title}` : 'Add sound'}
        onPress={() => void chooseSound()}
        style={[styles.button, !sound && styles.onlyButton]}
      >
        <Icon name="musical-notes" size={16} />
        <Text variant="label" isOverVideo numberOfLines={1} style={styles.title}>
          {sound?.title ?? 'Add sound'}
        </Text>
      </Touchable>
      {sound && <IconButton icon="close" label="Remove sound" size={18} onPress={() => onChange(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, maxWidth: 190, flexDirection: 'row', borderRadius: radii.full, backgroundColor: colors.scrim },
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.lg },
  onlyButton: { paddingRight: spacing.lg },
  title: { flexShrink: 1 },
});
