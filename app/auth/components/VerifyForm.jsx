import { useState } from 'react';

import EmailCodeField from './EmailCodeField';
import { EMAIL_CODE_LENGTH } from '../../../domain/auth';
import SubmitButton from '../../../src/components/SubmitButton';
import { useServices } from '../../../src/context/ServicesContext';
import { useAuthMutation } from '../useAuthMutation';

/** Submits on the last digit. The button repeats a request that failed for lack of a connection. */
export default function VerifyForm({ email }) {
  const { api, session } = useServices();
  const [digits, setDigits] = useState('');

  const verification = useAuthMutation(async (otp) => {
    try {
      await session.startSession(await api.auth.verifyEmailCode({ email, otp }));
    } catch (error) {
      if (error.code === 'otp_invalid') {
        setDigits('');
      }
      throw error;
    }
  });

  function handleChange(newDigits) {
    setDigits(newDigits);
    if (newDigits.length === EMAIL_CODE_LENGTH && !verification.isDisabled) {
      verification.mutate(newDigits);
    }
  }

  return (
    <>
      <EmailCodeField value={digits} onChange={handleChange} />
      <SubmitButton
        mutation={verification}
        label="Verify"
        isDisabled={digits.length < EMAIL_CODE_LENGTH}
        onPress={() => verification.mutate(digits)}
      />
    </>
  );
}
