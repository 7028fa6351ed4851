import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerConfig } from '../../session/use-server-config';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface TermsCheckboxProps {
  isChecked: boolean;
  error: string | undefined;
  onChange: (isChecked: boolean) => void;
}

export function TermsCheckbox({ isChecked, error, onChange }: TermsCheckboxProps): ReactNode {
  const termsUrl = useServerConfig()?.termsUrl;
  return (
    <View>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label="I agree to the terms"
          aria-checked={isChecked}
          onPress={() => onChange(!isChecked)}
          style={styles.checkbox}
        >
          <Icon name={isChecked ? 'checkbox' : 'square-outline'} color={isChecked ? 'accent' : 'textMuted'} />
          <Text style={styles.label}>I agree to the terms</Text>
        </Touchable>
        {termsUrl !== undefined && (
          <Button
            label="Read"
            accessibilityLabel="Read the terms"
            variant="plain"
            isCompact
            onPress={() => openBrowserAsync(termsUrl)}
          />
        )}
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
