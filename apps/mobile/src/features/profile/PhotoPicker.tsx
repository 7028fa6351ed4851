import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Avatar } from '../../ui/Avatar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { showErrorToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';

export function PhotoPicker({
  photoUri,
  onChange,
}: {
  photoUri: string | null;
  onChange: (photoUri: string) => void;
}): ReactNode {
  const { mediaLibrary } = useDependencies();
  const label = photoUri ? 'Change photo' : 'Add photo';

  function pickPhoto(): void {
    mediaLibrary.pickMedia(['image']).then((photo) => photo && onChange(photo.uri), showErrorToast);
  }

  return (
    <Touchable aria-label={label} onPress={pickPhoto} style={styles.picker}>
      <Avatar user={{ photoUrl: photoUri }} size={88} />
      <Text variant="label" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm } });
