import type { GiftId } from '@short-video/contract/gifts';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { GIFT_DRAWINGS } from './gift-drawings';

/** Decorative. The text beside it names the gift. */
export function GiftArt({ giftId, size }: { giftId: GiftId; size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      {GIFT_DRAWINGS[giftId].map((shape, index) => (
        <Path key={index} strokeLinecap="round" {...shape} />
      ))}
    </Svg>
  );
}
