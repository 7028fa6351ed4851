import type { Gift } from '@short-video/contract/gifts';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useMe } from '../../session/MeProvider';
import { Button } from '../../ui/Button';
import { goBack } from '../../ui/go-back';
import { playHaptic } from '../../ui/haptics';
import { Sheet } from '../../ui/Sheet';
import { spacing } from '../../ui/theme';
import { CoinAmount } from '../wallet/CoinAmount';
import { handlePaymentError } from '../wallet/wallet-mutations';
import { useRefreshWallet, useWalletQuery } from '../wallet/wallet-queries';
import { GiftAnimation } from './GiftAnimation';
import { GiftTray } from './GiftTray';

/** Every attempt to send one selection has the same `id`, so that a retry after a lost response charges once. */
interface Selection {
  id: string;
  gift: Gift;
}

export function GiftSheet(): ReactNode {
  const { toId, streamId, videoId } = useLocalSearchParams<{ toId: string; streamId?: string; videoId?: string }>();
  const { api } = useDependencies();
  const me = useMe();
  const wallet = useWalletQuery().data;
  const refreshWallet = useRefreshWallet();
  const [selection, setSelection] = useState<Selection>();
  const giftSend = useMutation({
    mutationFn: ({ id, gift }: Selection) => api.sendGift({ id, giftId: gift.id, toId, streamId, videoId }),
    meta: { hasInlineError: true },
    onSuccess: playHaptic,
    onSettled: () => void refreshWallet(),
  });

  function sendSelection(): void {
    if (!selection) return;
    giftSend.mutate(selection, {
      // A live room plays the animation for everyone in it, the sender included.
      onSuccess: streamId ? goBack : undefined,
      onError: (error) => handlePaymentError(error, selection.gift.coinCost),
    });
  }

  if (giftSend.isSuccess && !streamId) {
    return (
      <Pressable role="button" aria-label="Close" onPress={goBack} style={StyleSheet.absoluteFill}>
        <GiftAnimation gift={giftSend.variables.gift} sender={me} onEnd={goBack} />
      </Pressable>
    );
  }
  return (
    <Sheet title="Send a gift">
      <GiftTray selectedGift={selection?.gift} onSelect={(gift) => setSelection({ id: randomUUID(), gift })} />
      <View style={styles.footer}>
        {wallet && <CoinAmount label="Balance" coins={wallet.coinBalance} />}
        <Button label="Get coins" variant="plain" onPress={() => router.replace('/wallet')} />
        <Button
          label="Send"
          isDisabled={!selection}
          isLoading={giftSend.isPending}
          onPress={sendSelection}
          style={styles.sendButton}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: spacing.lg,
    paddingBottom: spacing.xs,
  },
  sendButton: { minWidth: 96, marginLeft: 'auto' },
});
