import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { goBack } from './go-back';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { colors, MIN_TARGET_SIZE, radii, spacing } from './theme';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
const TALL_HEIGHT_RATIO = 0.7;

interface SheetProps extends PropsWithChildren {
  title: string;
  /** A fixed height of about two thirds of the screen, for a list. By default the content sets the height. */
  isTall?: boolean;
  /** Defaults to leaving the route. */
  onClose?: () => void;
}

/** The content of a route under `app/(main)/sheets/`. Being a route, it closes on Android's back button. */
export function Sheet({ title, isTall, onClose = goBack, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const tallFrameStyle = { flexBasis: TALL_HEIGHT_RATIO * useWindowDimensions().height };
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => offsetY.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      offsetY.set(withTiming(0));
    },
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.backdrop, { paddingTop: insets.top + spacing.lg }]}
    >
      <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View entering={SlideInDown.duration(220)} style={[styles.frame, isTall && tallFrameStyle]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.sm) }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <Text role="heading" variant="label" isCentered numberOfLines={1} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" size={22} onPress={onClose} />
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  frame: { flexShrink: 1 },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1, marginLeft: MIN_TARGET_SIZE },
});
