import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AuthLink from './components/AuthLink';
import AuthScreen from './components/AuthScreen';
import WelcomeForm from './components/WelcomeForm';
import Logo from '../../src/components/Logo';
import Text from '../../src/components/Text';
import Touchable from '../../src/components/Touchable';
import { RADIUS, SPACE } from '../../src/constants/layout';
import { useIsKeyboardVisible } from '../../src/hooks/useIsKeyboardVisible';

/** The route param isSignIn shows the sign-in form in place of the activation form. */
export default function WelcomeScreen({ navigation, route }) {
  const isSignIn = route.params?.isSignIn ?? false;
  const form = useForm({ defaultValues: { code: '', email: '' } });
  const isKeyboardVisible = useIsKeyboardVisible();

  function switchForm() {
    form.clearErrors();
    navigation.setParams({ isSignIn: !isSignIn });
  }

  return (
    <AuthScreen
      footer={
        <Touchable onPress={() => navigation.navigate('PrivacyNotice')} style={styles.privacyLink}>
          <Text variant="secondary" isCentered style={styles.underlined}>
            How we use your data
          </Text>
        </Touchable>
      }
    >
      {/* The form needs this space to stay above the keyboard on a small phone. */}
      {!isKeyboardVisible && (
        <View style={styles.brand}>
          <Logo size={88} />
          <Text variant="title" role="heading">
            Fourfold
          </Text>
          <Text tone="secondaryText" isCentered style={styles.tagline}>
            Eat well, move more, stress less and stay connected.
          </Text>
        </View>
      )}
      {/* The key discards the other form's server error. The typed values stay in `form`. */}
      <WelcomeForm
        key={String(isSignIn)}
        form={form}
        isSignIn={isSignIn}
        onSent={(credentials) => navigation.navigate('Verify', credentials)}
      />
      <AuthLink
        question={isSignIn ? 'New to Fourfold?' : 'Already have an account?'}
        label={isSignIn ? 'Activate your account' : 'Sign in'}
        onPress={switchForm}
      />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: SPACE.sm, paddingBottom: SPACE.xl },
  tagline: { maxWidth: 250 },
  privacyLink: { justifyContent: 'center', borderRadius: RADIUS.button },
  underlined: { textDecorationLine: 'underline' },
});
