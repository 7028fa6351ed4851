import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_SOUND_TITLE_LENGTH, newTrackSchema } from '@short-video/contract/sounds';
import { MAX_SOURCE_DURATION_SEC, MAX_UPLOAD_BYTE_COUNTS } from '@short-video/contract/uploads';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormScreen } from '../../ui/FormScreen';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { FormField } from '../../ui/TextField';
import { showErrorToast, showToast } from '../../ui/Toast';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { soundQueryKeys } from './sound-queries';
import { getTrackErrorMessage } from './track-error-message';

const trackFormSchema = newTrackSchema.pick({ title: true });

/** The ids belong to the file, so that a retry resumes the upload and creates one track. */
interface PickedFile {
  name: string;
  uri: string;
  uploadId: string;
  soundId: string;
}

export function UploadTrackScreen(): ReactNode {
  const { api, fileSystem } = useDependencies();
  const queryClient = useQueryClient();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [progress, setProgress] = useState(0);
  const form = useForm({ resolver: zodResolver(trackFormSchema), defaultValues: { title: '' } });
  const leaveScreen = useDiscardGuard(form.formState.isDirty || file !== null);

  const upload = useMutation({
    mutationFn: async ({ uri, uploadId, soundId, title }: PickedFile & { title: string }) => {
      const source = fileSystem.openUploadSource(uri);
      const onProgress = (uploadedByteCount: number): void => setProgress(uploadedByteCount / source.byteCount);
      await api.uploadFile({ id: uploadId, mediaType: 'audio', source, onProgress });
      await api.createTrack({ id: soundId, uploadId, title });
    },
    meta: { hasInlineError: true },
    onSuccess: () => {
      showToast('Your track is ready to use');
      return queryClient.invalidateQueries({ queryKey: soundQueryKeys.myTracks });
    },
  });

  async function pickFile(): Promise<void> {
    const asset = (await getDocumentAsync({ type: 'audio/*' })).assets?.[0];
    if (!asset) return;
    upload.reset();
    setFile({ name: asset.name, uri: asset.uri, uploadId: randomUUID(), soundId: randomUUID() });
    if (form.getValues('title') === '') form.setValue('title', asset.name.replace(/\.\w+$/, ''));
  }

  return (
    <FormScreen
      title="Upload a track"
      footer={
        <Button
          label="Upload"
          isDisabled={!file}
          isLoading={upload.isPending}
          onPress={form.handleSubmit(
            ({ title }) => file && upload.mutate({ ...file, title }, { onSuccess: leaveScreen }),
          )}
        />
      }
    >
      <Text color="textMuted">
        Share music that you made or have the rights to. Anyone can listen to it and use it in their videos.
      </Text>
      <Button
        label={file?.name ?? 'Choose an audio file'}
        icon={file ? 'musical-notes' : 'folder-open-outline'}
        variant="secondary"
        isDisabled={upload.isPending}
        onPress={() => pickFile().catch(showErrorToast)}
      />
      <Text variant="caption" color="textMuted">
        MP3, M4A, WAV, FLAC or Ogg. Up to {MAX_SOURCE_DURATION_SEC / 60} minutes and{' '}
        {MAX_UPLOAD_BYTE_COUNTS.audio / 2 ** 20} MB.
      </Text>
      {upload.isPending && <ProgressBar label="Upload progress" progress={progress} />}
      <ErrorText message={upload.error && getTrackErrorMessage(upload.error)} />
      <FormField control={form.control} name="title" label="Title" maxGraphemeCount={MAX_SOUND_TITLE_LENGTH} />
    </FormScreen>
  );
}
