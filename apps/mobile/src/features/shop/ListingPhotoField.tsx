import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { ErrorText } from '../../ui/ErrorText';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { showErrorToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';

interface ListingPhotoFieldProps {
  uri: string | undefined;
  error: string | undefined;
  onChange: (uri: string) => void;
}

/** Previews the square that the server crops. */
export function ListingPhotoField({ uri, error, onChange }: ListingPhotoFieldProps): ReactNode {
  const { mediaLibrary } = useDependencies();
  const label = uri ? 'Change photo' : 'Add photo';
  return (
    <View style={styles.field}>
      <Touchable
        aria-label={label}
        onPress={() =>
          void mediaLibrary.pickMedia(['image']).then((photo) => photo && onChange(photo.uri), showErrorToast)
        }
        style={styles.field}
      >
        <View style={styles.frame}>
          <Icon name="image-outline" size={40} color="textMuted" />
          {uri !== undefined && <Image source={uri} style={StyleSheet.absoluteFill} />}
        </View>
        <Text variant="label" color="accent">
          {label}
        </Text>
      </Touchable>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.sm },
  frame: {
    width: 140,
    height: 140,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
});
