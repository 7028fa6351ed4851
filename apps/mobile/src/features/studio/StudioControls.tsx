import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { IconName } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { colors, spacing } from '../../ui/theme';

const SIDE_WIDTH = 60;

interface ToolButtonProps {
  icon: IconName;
  label: string;
  /** Defaults to the label. */
  caption?: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function ToolButton({ label, caption = label, isSelected, ...props }: ToolButtonProps): ReactNode {
  const color = isSelected ? 'accent' : 'text';
  return (
    <IconButton
      {...props}
      label={label}
      caption={caption}
      isSelected={isSelected}
      color={color}
      size={26}
      isOverVideo
    />
  );
}

/** The controls over the picture in the camera and in the editor. `children` form the column of tools. */
export function StudioControls({
  left,
  center,
  children,
}: PropsWithChildren<{ left: ReactNode; center: ReactNode }>): ReactNode {
  return (
    <View style={styles.controls}>
      <LinearGradient colors={[colors.transparent, colors.scrim]} start={[0, 0]} end={[1, 0]} style={styles.gradient} />
      <View style={styles.left}>{left}</View>
      <View style={styles.center}>{center}</View>
      <ScrollView
        showsVerticalScrollIndicator={false}
        alwaysBounceVertical={false}
        style={styles.tools}
        contentContainerStyle={styles.toolList}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: spacing.lg + spacing.xs,
    pointerEvents: 'box-none',
  },
  gradient: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 2 * SIDE_WIDTH,
    opacity: 0.7,
    pointerEvents: 'none',
  },
  left: { width: SIDE_WIDTH },
  center: { flex: 1, flexDirection: 'row', justifyContent: 'center', pointerEvents: 'box-none' },
  tools: { flexGrow: 0, width: SIDE_WIDTH, maxHeight: '100%' },
  toolList: { gap: spacing.md },
});
