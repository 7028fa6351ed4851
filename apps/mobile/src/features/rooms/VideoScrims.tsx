import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../ui/theme';

/** Darkens the top and the bottom of a full-screen video, where its text and controls are. */
export function VideoScrims(): ReactNode {
  return (
    <LinearGradient
      colors={[colors.scrim, colors.transparent, colors.transparent, colors.scrimStrong]}
      locations={[0, 0.25, 0.58, 1]}
      style={styles.scrims}
    />
  );
}

const styles = StyleSheet.create({ scrims: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
