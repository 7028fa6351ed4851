import { Box, Image, Stack, Text } from '@mantine/core';
import type { Evidence } from '@short-video/contract/staff';
import type { ReactNode, Ref } from 'react';
import { UserText } from './UserText';

interface EvidenceViewProps {
  evidence: Evidence;
  mediaHeight: number;
  videoRef?: Ref<HTMLVideoElement>;
}

export function EvidenceView({ evidence, mediaHeight, videoRef }: EvidenceViewProps): ReactNode {
  const { text, imageUrl, videoUrl, audioUrl, liveComments } = evidence;
  return (
    <Stack gap="sm">
      {videoUrl && (
        <Box
          component="video"
          ref={videoRef}
          aria-label="Reported video"
          src={videoUrl}
          poster={imageUrl ?? undefined}
          controls
          loop
          w="100%"
          h={mediaHeight}
          bg="dark.7"
          bdrs="md"
        />
      )}
      {!videoUrl && imageUrl && (
        <Image alt="Reported image" src={imageUrl} fit="contain" mah={mediaHeight} bg="dark.7" radius="md" />
      )}
      {audioUrl && <Box component="audio" aria-label="Reported voice message" src={audioUrl} controls w="100%" />}
      {text && (
        <Box p="sm" bg="dark.5" bdrs="md">
          <UserText text={text} />
        </Box>
      )}
      {liveComments.length > 0 && (
        <Stack gap="xs" p="sm" bg="dark.5" bdrs="md">
          <Text size="xs" c="dimmed">
            Their live comments, latest first
          </Text>
          {liveComments.map((comment, index) => (
            <UserText key={index} text={comment} />
          ))}
        </Stack>
      )}
    </Stack>
  );
}
