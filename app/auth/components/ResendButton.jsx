import Button from '../../../src/components/Button';
import Notice from '../../../src/components/Notice';
import { useServices } from '../../../src/context/ServicesContext';
import { useAuthMutation } from '../useAuthMutation';
import { formatCountdown, useCountdown } from '../useCountdown';

// Gives a resent e-mail time to arrive, since another voids its code and uses up the quota.
const RESEND_DELAY_SECONDS = 30;

export default function ResendButton({ credentials, onResent }) {
  const { api, clock } = useServices();
  const delay = useCountdown();
  const resend = useAuthMutation(api.auth.requestEmailCode, {
    successMessage: 'We have sent another e-mail',
    onSuccess() {
      delay.setEndMs(clock.now().getTime() + RESEND_DELAY_SECONDS * 1000);
      onResent();
    },
  });

  return (
    <>
      {resend.error && resend.errorMessage && (
        <Notice tone="danger" message={resend.errorMessage} />
      )}
      <Button
        variant="text"
        label={
          delay.isRunning
            ? `Resend code in ${formatCountdown(delay.remainingSeconds)}`
            : 'Resend code'
        }
        isLoading={resend.isPending}
        isDisabled={resend.isDisabled || delay.isRunning}
        onPress={() => resend.mutate(credentials)}
      />
    </>
  );
}
