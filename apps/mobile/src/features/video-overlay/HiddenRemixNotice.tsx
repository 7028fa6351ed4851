import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { colors } from '../../ui/theme';
import { useDeleteVideo } from '../videos/video-mutations';

/** Covers the player of a remix whose source is unavailable. Only its author gets such a video. */
export function HiddenRemixNotice({ videoId }: { videoId: string }): ReactNode {
  const deleteVideo = useDeleteVideo(videoId);
  return (
    <View style={styles.notice}>
      <EmptyState
        icon="eye-off-outline"
        title="This video is hidden"
        message="The original video isn’t available. Yours will be back if the original returns."
        action={{ label: 'Delete video', onPress: deleteVideo }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { ...StyleSheet.absoluteFill, backgroundColor: colors.background } });
