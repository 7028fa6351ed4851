import type { UserSummary } from '@short-video/contract/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useMe } from '../../session/MeProvider';
import { Button } from '../../ui/Button';
import { useMonetization } from '../wallet/use-monetization';
import { useSubscriptionOfferQuery } from './subscription-queries';

/** Renders nothing unless the signed-in user subscribes to `user`, or could. */
export function SubscribeButton({
  user,
  style,
}: {
  user: Pick<UserSummary, 'id'>;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { canSpendCoins } = useMonetization();
  const offer = useSubscriptionOfferQuery(user.id, user.id !== useMe().id).data;
  if (!offer) return null;
  if (!offer.subscription && (offer.priceCoins === null || !canSpendCoins)) return null;

  return (
    <Button
      label={offer.subscription ? 'Subscribed' : 'Subscribe'}
      icon={offer.subscription ? 'star' : 'star-outline'}
      variant="secondary"
      onPress={() => router.push(`/sheets/subscribe?creatorId=${user.id}`)}
      style={style}
    />
  );
}
