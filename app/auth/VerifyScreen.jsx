import { useEffect, useState } from 'react';

import AuthLink from './components/AuthLink';
import AuthScreen from './components/AuthScreen';
import ResendButton from './components/ResendButton';
import VerifyForm from './components/VerifyForm';
import { useLockout } from './LockoutContext';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '../../domain/auth';
import Card from '../../src/components/Card';
import EmptyState from '../../src/components/EmptyState';
import ScreenHeader from '../../src/components/shell/ScreenHeader';
import Text from '../../src/components/Text';
import { useHasLargeText } from '../../src/hooks/useHasLargeText';
import { useIsKeyboardVisible } from '../../src/hooks/useIsKeyboardVisible';

/** Shown for every sign-in, since the server does not reveal which addresses have an account. */
function ActivationHint({ onPress }) {
  return (
    <>
      <Text variant="secondary" isCentered>
        If you are new here, or you deleted your account, you need a new activation code first.
      </Text>
      <AuthLink question="Have one?" label="Enter an activation code" onPress={onPress} />
    </>
  );
}

/** Route params: `email`, and the activation `code`, which is null for a sign-in. */
export default function VerifyScreen({ navigation, route }) {
  const { code, email } = route.params;
  const { isLocked } = useLockout();
  const hasLargeText = useHasLargeText();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [resendCount, setResendCount] = useState(0);

  useEffect(() => {
    if (isLocked) {
      navigation.goBack();
    }
  }, [isLocked, navigation]);

  return (
    <AuthScreen
      header={<ScreenHeader title="Verify it’s you" hasBackButton />}
      footer={
        code ? (
          <AuthLink question="Not working?" label="Start again" onPress={navigation.goBack} />
        ) : (
          <ActivationHint onPress={() => navigation.popTo('Welcome', { isSignIn: false })} />
        )
      }
    >
      {!isKeyboardVisible && !hasLargeText && (
        <EmptyState icon="mail-unread" title="Check your e-mail" />
      )}
      <Card>
        <Text tone="secondaryText">
          Enter the {EMAIL_CODE_LENGTH}-digit code sent to <Text isBold>{email}</Text>. It works for{' '}
          {EMAIL_CODE_LIFETIME_MINUTES} minutes.
        </Text>
        {/* The key discards the digits and the error of the code that a resend replaced. */}
        <VerifyForm key={resendCount} email={email} />
      </Card>
      <Text variant="secondary" isCentered>
        Not there? Look in your junk folder.
      </Text>
      <ResendButton
        credentials={{ code, email }}
        onResent={() => setResendCount(resendCount + 1)}
      />
    </AuthScreen>
  );
}
