import { countGraphemes } from '@short-video/contract/text';
import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { colors, radii, spacing, typography } from './theme';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste is never cut silently. */
  maxGraphemeCount?: number;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  maxGraphemeCount,
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const graphemeCount = countGraphemes(inputProps.value?.trim() ?? '');
  return (
    <View style={[styles.field, containerStyle]}>
      <View style={styles.labelRow}>
        <Text variant="caption" color="textMuted" aria-hidden>
          {label}
        </Text>
        {maxGraphemeCount !== undefined && (
          <Text
            variant="caption"
            color={graphemeCount > maxGraphemeCount ? 'danger' : 'textMuted'}
          >{`${graphemeCount}/${maxGraphemeCount}`}</Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          error !== undefined && styles.invalidInput,
          style,
        ]}
        {...inputProps}
      />
      <ErrorText message={error} />
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
}

/** A TextField that is bound to a react-hook-form field. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    minHeight: 48,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.heading.fontSize,
  },
  multilineInput: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
  invalidInput: { borderColor: colors.danger },
});
