import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';
import { colors, MIN_TARGET_SIZE, radii, spacing } from './theme';

/** The input of a comment or a message. `children` are buttons inside its trailing edge. */
export function ComposerField({ children, ...inputProps }: ComponentProps<typeof TextInput>): ReactNode {
  return (
    <View style={styles.field}>
      <TextInput {...inputProps} style={styles.input} />
      {children}
    </View>
  );
}

export function SendButton(
  props: Pick<ComponentProps<typeof IconButton>, 'label' | 'isDisabled' | 'onPress'>,
): ReactNode {
  return <IconButton {...props} icon="arrow-up" color="onAccent" style={styles.sendButton} />;
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.surfaceRaised,
  },
  input: { flex: 1, maxHeight: 112, padding: spacing.md },
  sendButton: { borderRadius: radii.full, backgroundColor: colors.accent },
});
