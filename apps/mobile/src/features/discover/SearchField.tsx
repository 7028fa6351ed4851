import { MAX_SEARCH_TEXT_LENGTH } from '@short-video/contract/discovery';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { colors, MIN_TARGET_SIZE, radii, spacing, typography } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton icon="close-circle" label="Clear search" size={18} color="textMuted" onPress={() => inputProps.onChangeText('')} />
      )}
    </View>
  );
}

/** Looks like a SearchField, and opens the screen that has one. */
export function SearchButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label="Search" onPress={onPress} style={styles.field}>
      <Icon name="search" size={18} color="textMuted" />
      <Text color="textMuted" numberOfLines={1} style={styles.placeholder}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TARGET_SIZE, color: colors.text, fontSize: typography.heading.fontSize },
  placeholder: { flex: 1 },
});
