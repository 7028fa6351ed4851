import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../rooms/RoundButton';

export function HangUpButton(props: { label: string; size: number; onPress: () => void }): ReactNode {
  // Ionicons has no receiver that lies flat.
  return (
    <View style={styles.rotated}>
      <RoundButton icon="call" fillColor="danger" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ rotated: { transform: [{ rotate: '135deg' }] } });
