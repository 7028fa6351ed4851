import { messageTextSchema } from '@short-video/contract/messaging';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ComposerField, SendButton } from '../../ui/Composer';
import { ErrorText } from '../../ui/ErrorText';
import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/theme';
import { useSendMessage } from '../messaging/use-send-message';
import { getTextMessageType } from './emoji';
import { ExpressionPicker } from './ExpressionPicker';
import { useDraftText } from './use-draft-text';
import { useSendMedia } from './use-send-media';
import { useSendTyping } from './use-typing';
import { useVoiceRecorder } from './use-voice-recorder';
import { RecordButton, RecordingBar } from './VoiceControls';

export function Composer({ peerId, isTextOnly }: { peerId: string; isTextOnly: boolean }): ReactNode {
  const [text, setText] = useDraftText(peerId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const sendMessage = useSendMessage(peerId);
  const sendMedia = useSendMedia(sendMessage);
  const sendTyping = useSendTyping(peerId);
  const recorder = useVoiceRecorder(({ waveform, ...attachment }) => {
    void sendMessage({ type: 'voice', uploadId: randomUUID(), waveform }, attachment);
  });
  const { data: body, error } = messageTextSchema.safeParse(text);
  const hasText = text.trim() !== '';

  function changeText(newText: string): void {
    setText(newText);
    if (!isTextOnly) sendTyping();
  }

  async function sendText(): Promise<void> {
    if (!body) return;
    setText('');
    if (!(await sendMessage({ type: getTextMessageType(body), body }))) setText(text);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <>
      <View style={styles.composer}>
        <ErrorText message={hasText ? error?.issues[0]?.message : undefined} />
        <View style={styles.row}>
          <ComposerField
            multiline
            aria-label="Message"
            placeholder="Message…"
            value={text}
            onChangeText={changeText}
            onFocus={() => setIsPickerOpen(false)}
          >
            <IconButton
              icon={isPickerOpen ? 'happy' : 'happy-outline'}
              label="Emoji, GIFs and stickers"
              isSelected={isPickerOpen}
              onPress={togglePicker}
            />
            {!isTextOnly && !hasText && (
              <IconButton icon="image-outline" label="Send a photo or video" onPress={sendMedia} />
            )}
            {recorder.progress && <RecordingBar progress={recorder.progress} onCancel={recorder.cancelRecording} />}
          </ComposerField>
          {hasText || isTextOnly ? (
            <SendButton label="Send" isDisabled={!body} onPress={sendText} />
          ) : (
            <RecordButton recorder={recorder} />
          )}
        </View>
      </View>
      {isPickerOpen && (
        <ExpressionPicker
          isTextOnly={isTextOnly}
          onPickEmoji={(emoji) => changeText(text + emoji)}
          onPickImage={(content) => void sendMessage(content)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
