import { MAX_SEARCH_TEXT_LENGTH } from '@short-video/contract/discovery';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput } from './TextInput';
import { colors, radii, spacing } from './theme';
import { Touchable } from './Touchable';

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

        style={styles.text}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="textMuted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

/** Looks like a SearchField, and opens the screen that has one. */
export function SearchButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label="Search" onPress={onPress} style={styles.field}>
      <Icon name="search" size={18} color="textMuted" />
      <Text color="textMuted" numberOfLines={1} style={styles.text}>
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
  text: { flex: 1 },
});
