import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Button } from '../../ui/Button';
import { confirmAction } from '../../ui/confirm-action';
import { FactRow } from '../../ui/FactRow';
import { formatQuantity } from '../../ui/format';
import { FormScreen } from '../../ui/FormScreen';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { BalanceCard } from './BalanceCard';
import { useRefreshWallet, walletQueryKeys } from './wallet-queries';

function EnrollmentButton({ isEnrolled }: { isEnrolled: boolean }): ReactNode {
  const { api } = useDependencies();
  const { mutate, isPending } = useMutation({
    mutationFn: isEnrolled ? api.leaveCreatorFund : api.joinCreatorFund,
    onSuccess: useRefreshWallet(),
  });

  function confirmLeaving(): void {
    confirmAction({
      title: 'Leave the creator fund?',
      message: 'You won’t get a share of this month’s pool.',
      confirmLabel: 'Leave',
      onConfirm: mutate,
    });
  }

  if (!isEnrolled) return <Button label="Join the fund" isLoading={isPending} onPress={mutate} />;
  return <Button label="Leave the fund" variant="secondary" isLoading={isPending} onPress={confirmLeaving} />;
}

export function CreatorFundScreen(): ReactNode {
  const { api } = useDependencies();
  const query = useQuery({ queryKey: walletQueryKeys.fund, queryFn: api.getCreatorFund });
  return (
    <FormScreen
      title="Creator fund"
      isEdgeToEdge
      footer={query.data && <EnrollmentButton isEnrolled={query.data.isEnrolled} />}
    >
      <QueryView query={query}>
        {({ isEnrolled, poolCoins, viewCount }) => (
          <>
            <BalanceCard label="This month’s pool" coins={poolCoins}>
              <Text color="textMuted">
                {`${isEnrolled ? 'You’re in, with' : 'Your videos have'} ${formatQuantity(viewCount, 'view')} this month.`}
              </Text>
            </BalanceCard>
            <View style={styles.terms}>
              <FactRow icon="pie-chart-outline" title="Members split each month’s pool by their share of the views." />
              <FactRow icon="eye-outline" title="A view counts after 2 seconds, once per viewer per video each day." />
              <FactRow icon="calendar-outline" title="Your share is added to your earnings when the month ends." />
            </View>
          </>
        )}
      </QueryView>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
