import { captionSchema } from '@short-video/contract/videos';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { QueryView } from '../../ui/QueryView';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { useUpdateVideo } from '../videos/video-mutations';
import { useVideoQuery } from '../videos/video-queries';
import type { PostSettings } from './draft';
import { PostSettingsFields } from './PostSettingsFields';

export function EditPostScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const videoQuery = useVideoQuery(id);
  const update = useUpdateVideo(id);
  const [changes, setChanges] = useState<Partial<PostSettings>>({});
  const hasChanges = Object.keys(changes).length > 0;
  const canSave = hasChanges && captionSchema.safeParse(changes.caption ?? '').success;

  const leaveScreen = useDiscardGuard(hasChanges);

  return (
    <FormScreen
      title="Edit post"
      isEdgeToEdge
      footer={
        <Button
          label="Save changes"
          isDisabled={!canSave}
          isLoading={update.isPending}
          onPress={() => update.mutate(changes, { onSuccess: leaveScreen })}
        />
      }
    >
      <QueryView query={videoQuery}>
        {(video) => (
          <PostSettingsFields
            settings={{ ...video, ...changes }}
            isRemix={video.remix !== null}
            onChange={(newChanges) => setChanges((previousChanges) => ({ ...previousChanges, ...newChanges }))}
          />
        )}
      </QueryView>
    </FormScreen>
  );
}
