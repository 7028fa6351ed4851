import type { CallLog, Message } from './messaging';

const TYPE_LABELS: Partial<Record<Message['type'], string>> = {
  gif: 'GIF',
  sticker: 'Sticker',
  image: 'Photo',
  video: 'Video',
  voice: 'Voice message',
  shared_video: 'Shared a video',
};

export type PreviewSource = Pick<Message, 'type' | 'body' | 'call' | 'isUnsent'>;

function formatCallLog({ kind, status }: CallLog): string {
  if (status === 'ended') return kind === 'video' ? 'Video call' : 'Voice call';
  return `${status === 'missed' ? 'Missed' : 'Declined'} ${kind} call`;
}

/** A message as text, for the inbox, notifications and screen readers. */
export function formatMessagePreview({ type, body, call, isUnsent }: PreviewSource): string {
  if (isUnsent) return 'Message unsent';
  if (call) return formatCallLog(call);
  return TYPE_LABELS[type] ?? body ?? '';
}
