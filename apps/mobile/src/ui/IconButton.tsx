import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconProps } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps extends Omit<IconProps, 'name'> {
  icon: IconProps['name'];
  /** Read by a screen reader. */
  label: string;
  /** Shown under the icon. */
  caption?: string;
  onPress: () => unknown;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  caption,
  onPress,
  isSelected,
  isDisabled,
  style,
  ...iconProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={caption}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} {...iconProps} />
      {caption !== undefined && (
        <Text variant="micro" isOverVideo={iconProps.isOverVideo} numberOfLines={1}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
