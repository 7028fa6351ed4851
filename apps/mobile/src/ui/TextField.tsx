import { countGraphemes } from '@short-video/contract/text';
import type { ComponentProps, ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { TextInput } from './TextInput';
import { colors, radii, spacing } from './theme';

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  /** Shown under the input while there is no error. */
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste is never cut silently. */
  maxGraphemeCount?: number;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hint,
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

        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          error !== undefined && styles.invalidInput,
          style,
        ]}
        {...inputProps}
      />
      <ErrorText message={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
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
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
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
  },
  multilineInput: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
  invalidInput: { borderColor: colors.danger },
});
