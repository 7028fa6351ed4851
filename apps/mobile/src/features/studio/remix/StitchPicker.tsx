import { MAX_STITCH_DURATION_SEC, type Trim } from '@short-video/contract/edit-spec';
import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsScreenVisible } from '../../../hooks/use-is-screen-visible';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { ScreenFooter } from '../../../ui/ScreenFooter';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { TrimStrip } from '../editor/TrimStrip';
import { VideoThumbnail } from '../preview/Thumbnail';
import { VideoRangeView } from '../preview/VideoRangeView';
import type { DownloadedVideo } from './use-remix-source';

interface StitchPickerProps {
  source: DownloadedVideo;
  onPick: (sourceTrim: Trim) => void;
}

/** Loops the selected range of the source. */
export function StitchPicker({ source: { video, uri }, onPick }: StitchPickerProps): ReactNode {
  const [trim, setTrim] = useState({ startSec: 0, endSec: Math.min(video.durationSec, MAX_STITCH_DURATION_SEC) });
  const [scrubTimeSec, setScrubTimeSec] = useState<number>();
  const [loopCount, setLoopCount] = useState(0);
  const isVisible = useIsScreenVisible();
  return (
    <Screen title="Stitch">
      {/* The back swipe would compete with the trim handles. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <View style={styles.preview}>
        {isVisible && (
          <VideoRangeView
            uri={uri}
            startSec={scrubTimeSec ?? trim.startSec}
            endSec={trim.endSec}
            isPlaying={scrubTimeSec === undefined}
            restartKey={loopCount}
            onEnd={() => setLoopCount(loopCount + 1)}
          />
        )}
      </View>
      <Text variant="label" isCentered style={styles.hint}>
        {`Pick up to ${MAX_STITCH_DURATION_SEC} seconds to start with`}
      </Text>
      <View style={styles.strip}>
        <TrimStrip
          trim={trim}
          limits={{ timelineSec: video.durationSec, maxDurationSec: MAX_STITCH_DURATION_SEC }}
          renderThumbnail={(timeSec) => <VideoThumbnail uri={uri} timeSec={timeSec} />}
          onScrub={setScrubTimeSec}
          onChange={setTrim}
        />
      </View>
      <ScreenFooter>
        <Button label="Next" onPress={() => onPick(trim)} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  strip: { paddingBottom: spacing.md },
});
