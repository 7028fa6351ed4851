import { LOGIN_CODE_RESEND_DELAY_SEC } from '@short-video/contract/auth';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useNowMs } from '../../hooks/use-now-ms';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/Toast';

export function ResendButton({ sendCode }: { sendCode: () => Promise<unknown> }): ReactNode {
  const nowMs = useNowMs();
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const resend = useMutation({
    mutationFn: sendCode,
    onSuccess: () => {
      setSentAtMs(nowMs);
      showToast('We sent a new code.');
    },
  });
  const remainingSec = LOGIN_CODE_RESEND_DELAY_SEC - Math.round((nowMs - sentAtMs) / 1000);

  return (
    <Button
      label={remainingSec > 0 ? `Send again in ${remainingSec}s` : 'Send again'}
      variant="plain"
      isDisabled={remainingSec > 0}
      isLoading={resend.isPending}
      onPress={resend.mutate}
    />
  );
}
