import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE, SPACE } from '../../../src/constants/layout';
import { DARK_THEME } from '../../../src/constants/theme';
import { MaxFontScaleContext } from '../../../src/context/MaxFontScaleContext';

/** The frame of Welcome and Verify: dark in both themes, with children centred in the free space. */
export default function AuthScreen({ header, footer, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <ThemeProvider theme={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <LinearGradient colors={DARK_THEME.tokens.darkGradient} style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
          <MaxFontScaleContext value={MAX_FONT_SCALE.fixed}>{header}</MaxFontScaleContext>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.md }]}
          >
            <View style={styles.body}>{children}</View>
            {footer}
          </ScrollView>
        </KeyboardAvoidingView>
      </LinearGradient>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.lg },
  body: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md },
});
