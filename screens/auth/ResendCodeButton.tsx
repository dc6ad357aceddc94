import type { ReactElement } from 'react';
import { TextButton } from '../../components/TextButton';
import { useToast } from '../../components/ToastContext';
import { useCodeRequest } from '../../hooks/account/useCodeRequest';
import { useCountdown } from '../../hooks/useCountdown';
import { SubmitError } from '../SubmitError';

const RESEND_DELAY_SEC = 30;

interface ResendCodeButtonProps {
  email: string;
}

export function ResendCodeButton({ email }: ResendCodeButtonProps): ReactElement {
  const { requestCode, isRequesting, error } = useCodeRequest();
  const { remainingSec, restartCountdown } = useCountdown(RESEND_DELAY_SEC);
  const { showToast } = useToast();

  async function resendCode(): Promise<void> {
    if (await requestCode(email)) {
      restartCountdown();
      showToast({ message: 'New code sent' });
    }
  }

  return (
    <>
      <TextButton
        label={remainingSec > 0 ? `Send a new code in ${remainingSec} s` : 'Send a new code'}
        disabled={remainingSec > 0 || isRequesting}
        onPress={() => void resendCode()}
      />
      <SubmitError error={error} onRetry={() => void resendCode()} />
    </>
  );
}
