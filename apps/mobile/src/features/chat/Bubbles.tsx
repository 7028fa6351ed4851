import { formatMessagePreview } from '@short-video/contract/message-preview';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { formatDuration } from '../../ui/format';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { BundledImage } from './bundled-images';
import type { ChatMessage } from './chat-items';
import { useVoicePlayback } from './VoicePlaybackProvider';
import { Waveform } from './Waveform';
import { resampleLevels } from './waveform-levels';

export interface BubbleProps {
  message: ChatMessage;
  isMine: boolean;
  onShowMenu: () => void;
}

export function TextBubble({ message, isMine, onShowMenu }: BubbleProps): ReactNode {
  return (
    <Touchable onPress={onShowMenu} onLongPress={onShowMenu} style={[styles.bubble, isMine && styles.myBubble]}>
      <Text color={isMine ? 'onAccent' : 'text'} style={styles.text}>
        {message.body}
      </Text>
    </Touchable>
  );
}

export function EmojiBubble({ message, onShowMenu }: BubbleProps): ReactNode {
  return (
    <Touchable onPress={onShowMenu} onLongPress={onShowMenu}>
      <Text style={styles.emoji}>{message.body}</Text>
    </Touchable>
  );
}

export function PlaceholderBubble({
  icon,
  text,
  onShowMenu,
}: BubbleProps & { icon: IconName; text: string }): ReactNode {
  return (
    <Touchable onPress={onShowMenu} onLongPress={onShowMenu} style={[styles.bubble, styles.outlinedBubble]}>
      <Icon name={icon} size={18} color="textMuted" />
      <Text color="textMuted" style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

export function BundledImageBubble({ images, ...props }: BubbleProps & { images: BundledImage[] }): ReactNode {
  const { message, onShowMenu } = props;
  const isMotionReduced = useReducedMotion();
  const image = images.find(({ name }) => name === message.body);
  if (!image) return <PlaceholderBubble {...props} icon="image-outline" text="Update the app to see this" />;
  return (
    <Touchable aria-label={image.label} onPress={onShowMenu} onLongPress={onShowMenu}>
      <Image
        source={image.source}
        autoplay={!isMotionReduced}
        style={message.type === 'gif' ? styles.gif : styles.sticker}
      />
    </Touchable>
  );
}

export function VoiceBubble({ message, isMine, onShowMenu }: BubbleProps): ReactNode {
  const playback = useVoicePlayback();
  const track = { messageId: message.id, uri: message.mediaUrl ?? '', durationSec: message.durationSec ?? 0 };
  const isCurrent = playback.currentMessageId === message.id;
  const isPlaying = isCurrent && playback.isPlaying;
  const color = isMine ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={`${isPlaying ? 'Pause' : 'Play'} voice message`}
      aria-valuetext={formatDuration(track.durationSec)}
      onPress={() => playback.togglePlayback(track)}
      onLongPress={onShowMenu}
      style={[styles.bubble, isMine && styles.myBubble]}
    >
      <Icon name={isPlaying ? 'pause' : 'play'} size={20} color={color} />
      <Waveform
        levels={resampleLevels(message.waveform ?? [])}
        color={color}
        progress={isCurrent ? playback.progress : undefined}
      />
      <Text variant="caption" color={color}>
        {formatDuration(track.durationSec)}
      </Text>
    </Touchable>
  );
}

/** A call log or an unsent message. Neither has a menu. */
export function NoticeBubble({ message }: Pick<BubbleProps, 'message'>): ReactNode {
  const { call, durationSec } = message;
  return (
    <View accessible style={[styles.bubble, styles.outlinedBubble]}>
      {call && (
        <Icon
          name={call.kind === 'video' ? 'videocam' : 'call'}
          size={18}
          color={call.status === 'ended' ? 'text' : 'danger'}
        />
      )}
      <Text color={call ? 'text' : 'textMuted'} style={styles.text}>
        {formatMessagePreview(message)}
      </Text>
      {call?.status === 'ended' && (
        <Text variant="caption" color="textMuted">
          {formatDuration(durationSec ?? 0)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceRaised,
  },
  myBubble: { backgroundColor: colors.accent },
  outlinedBubble: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.transparent },
  text: { flexShrink: 1 },
  emoji: { fontSize: 44, lineHeight: 56 },
  gif: { width: 150, height: 150, borderRadius: radii.lg },
  sticker: { width: 110, height: 110 },
});
