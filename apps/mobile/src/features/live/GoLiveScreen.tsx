import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_STREAM_TITLE_LENGTH, newLiveStreamSchema } from '@short-video/contract/live';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../errors/error-messages';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { useMe } from '../../session/MeProvider';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { ErrorText } from '../../ui/ErrorText';
import { goBack } from '../../ui/go-back';
import { IconButton } from '../../ui/IconButton';
import { OfflineBanner } from '../../ui/OfflineBanner';
import { Text } from '../../ui/Text';
import { FormField } from '../../ui/TextField';
import { colors, radii, spacing } from '../../ui/theme';
import { CaptureFailureNotice } from '../rooms/CaptureFailureNotice';
import { ParticipantVideo } from '../rooms/ParticipantVideo';
import { useLocalMedia } from '../rooms/use-local-media';
import { useMonetization } from '../wallet/use-monetization';
import { type StreamFields, useStartStream } from './use-start-stream';

const AUDIENCE_OPTIONS = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'followers', label: 'Followers' },
  { value: 'subscribers', label: 'Subscribers' },
] as const;

export function GoLiveScreen(): ReactNode {
  const me = useMe();
  const insets = useSafeAreaInsets();
  const isAdult = me.ageBand === 'adult';
  const { offersSubscription } = useMonetization();
  const preview = useLocalMedia({ isEnabled: useIsScreenVisible() && isAdult, hasVideo: true });
  const start = useStartStream();
  const { control, handleSubmit } = useForm<StreamFields>({
    resolver: zodResolver(newLiveStreamSchema.omit({ id: true })),
    defaultValues: { title: '', audience: me.privacy.postDefault === 'everyone' ? 'everyone' : 'followers' },
  });
  const { field: audience } = useController({ control, name: 'audience' });

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ParticipantVideo user={me} media={preview} avatarSize={96} />
      <View style={styles.header}>
        <IconButton icon="close" label="Close" size={28} isOverVideo onPress={goBack} />
        {preview.stream && (
          <IconButton icon="camera-reverse" label="Flip camera" size={28} isOverVideo onPress={preview.flipCamera} />
        )}
      </View>
      <OfflineBanner message="You need a connection to go LIVE" />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <CaptureFailureNotice media={preview} />
          <View style={styles.form}>
            {isAdult ? (
              <>
                <FormField
                  control={control}
                  name="title"
                  label="Title"
                  placeholder="What’s happening?"
                  returnKeyType="done"
                  maxGraphemeCount={MAX_STREAM_TITLE_LENGTH}
                />
                <View>
                  <Text variant="caption" color="textMuted">
                    Who can watch
                  </Text>
                  <ChipGroup
                    options={AUDIENCE_OPTIONS.filter(({ value }) => value !== 'subscribers' || offersSubscription)}
                    value={audience.value}
                    onChange={audience.onChange}
                  />
                </View>
              </>
            ) : (
              <Text isCentered>You need to be 18 or older to go LIVE.</Text>
            )}
            <ErrorText message={start.error ? getErrorMessage(start.error) : undefined} />
            <Button
              label="Go LIVE"
              isDisabled={!isAdult || preview.failure !== null}
              isLoading={start.isPending}
              onPress={handleSubmit((fields) => start.mutate(fields))}
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.xs },
  body: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.md },
  form: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.lg, backgroundColor: colors.scrimStrong },
});
