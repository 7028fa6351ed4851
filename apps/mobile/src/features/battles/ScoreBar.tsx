import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';

/** Leaves each side room for its number. */
const MIN_SIDE_PERCENT = 18;

export function ScoreBar({ score, opponentScore }: { score: number; opponentScore: number }): ReactNode {
  const share = score === opponentScore ? 0.5 : score / (score + opponentScore);
  const widthPercent = MIN_SIDE_PERCENT + share * (100 - 2 * MIN_SIDE_PERCENT);
  const animatedStyle = useAnimatedStyle(() => ({ width: withTiming<`${number}%`>(`${widthPercent}%`) }));
  return (
    <View accessible aria-label={`Score: ${score} to ${opponentScore}`} style={styles.bar}>
      <Animated.View style={[styles.ownSide, animatedStyle]} />
      {[score, opponentScore].map((sideScore, index) => (
        <Text key={index} variant="label" color="background" maxFontSizeMultiplier={1} style={styles.score}>
          {sideScore.toLocaleString('en-US')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between', backgroundColor: colors.accent },
  ownSide: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRightWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.danger,
  },
  score: { paddingHorizontal: spacing.sm },
});
