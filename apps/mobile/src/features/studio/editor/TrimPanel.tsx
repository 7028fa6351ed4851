import { getTimelineDurationSec } from '@short-video/contract/edit-spec';
import type { ReactNode } from 'react';
import { Thumbnail } from '../preview/Thumbnail';
import { getMaxDurationSec, getTrim } from '../timeline';
import type { PanelProps } from './PanelControls';
import { TrimStrip, type TrimStripProps } from './TrimStrip';

export function TrimPanel({ draft, applyEdit, onScrub }: PanelProps & Pick<TrimStripProps, 'onScrub'>): ReactNode {
  const maxDurationSec = getMaxDurationSec(draft);
  const joinedSec = getTimelineDurationSec(draft.segments);
  // The server drops the part of a duet's segments that outlasts the source.
  const timelineSec = draft.remix?.type === 'duet' ? Math.min(joinedSec, maxDurationSec) : joinedSec;
  return (
    <TrimStrip
      trim={getTrim(draft)}
      limits={{ timelineSec, maxDurationSec }}
      renderThumbnail={(timeSec) => <Thumbnail segments={draft.segments} timeSec={timeSec} />}
      onScrub={onScrub}
      onChange={(trim) => applyEdit({ trim, coverTimeSec: undefined })}
    />
  );
}
