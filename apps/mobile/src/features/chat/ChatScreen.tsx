import { hasErrorCode } from '@short-video/contract/errors';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../ui/OfflineBanner';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useChatQuery } from '../messaging/messaging-queries';
import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import { MessageList } from './MessageList';
import { VoicePlaybackProvider } from './VoicePlaybackProvider';

export function ChatScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useChatQuery(userId);
  const chat = query.data;

  if (!chat || hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <SafeAreaView key={userId} style={styles.fill}>
      <ChatHeader chat={chat} />
      <OfflineBanner message="You’re offline. Messages send when you’re back." />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <VoicePlaybackProvider>
          <MessageList chat={chat} />
        </VoicePlaybackProvider>
        <ChatFooter chat={chat} />
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
