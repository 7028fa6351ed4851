import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, spacing } from './theme';
import { Touchable } from './Touchable';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

function RowContent({ label, description, icon, isDestructive }: RowContentProps): ReactNode {
  return (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'textMuted'} />}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

export function ListRow({
  value,
  hasChevron = true,
  onPress,
  ...content
}: RowContentProps & { value?: string; hasChevron?: boolean; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={content.label} aria-valuetext={value} onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      {value !== undefined && (
        <Text color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...content
}: RowContentProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      <Switch
        aria-label={content.label}
        value={isOn}
        onValueChange={onChange}
        thumbColor={colors.text}
        trackColor={{ false: colors.border, true: colors.accent }}
      />
    </View>
  );
}

interface RadioGroupProps<Value> {
  options: readonly (RowContentProps & { value: Value })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value>({ options, value, onChange }: RadioGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup">
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={styles.row}
          >
            <RowContent {...option} />
            <Icon
              name={isChecked ? 'radio-button-on' : 'radio-button-off'}
              color={isChecked ? 'accent' : 'textMuted'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

export function SectionHeader({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="caption" color="textMuted" style={styles.sectionHeader}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
  sectionHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
