import { StyleSheet } from 'react-native';

import LockoutNotice from './LockoutNotice';
import { normalizeEmail } from '../../../domain/auth';
import Card from '../../../src/components/Card';
import FormTextField from '../../../src/components/form/FormTextField';
import SubmitButton from '../../../src/components/SubmitButton';
import Text from '../../../src/components/Text';
import { useServices } from '../../../src/context/ServicesContext';
import { validateActivationCode, validateEmail } from '../authForm';
import { useAuthMutation } from '../useAuthMutation';

/** form holds `code` and `email`. onSent receives the credentials that the server accepted. */
export default function WelcomeForm({ form, isSignIn, onSent }) {
  const { api } = useServices();
  const request = useAuthMutation(api.auth.requestEmailCode, {
    onSuccess: (result, credentials) => onSent(credentials),
  });

  const submitForm = form.handleSubmit(async ({ code, email }) => {
    // The keyboard's return key works even while the button is disabled.
    if (!request.isDisabled) {
      await request.mutate({ code: isSignIn ? null : code, email: normalizeEmail(email) });
    }
  });

  return (
    <Card>
      <Text variant="subheading" role="heading">
        {isSignIn ? 'Welcome back' : 'Activate your account'}
      </Text>
      {!isSignIn && (
        <FormTextField
          control={form.control}
          name="code"
          validate={validateActivationCode}
          label="Activation code"
          icon="key-outline"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
          style={styles.code}
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        validate={validateEmail}
        label="E-mail address"
        hint={isSignIn ? 'We will e-mail you a code to sign in with.' : null}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <LockoutNotice />
      <SubmitButton mutation={request} label="Continue" onPress={submitForm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
});
