import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';

import { EMAIL_CODE_LENGTH } from '../../../domain/auth';
import { FONT_SIZE, RADIUS, SPACE } from '../../../src/constants/layout';
import { useColors } from '../../../src/hooks/useColors';
import { parseEmailCode } from '../authForm';

const TEXT_INPUT_PROPS = {
  'aria-label': 'E-mail code',
  // OtpInput's default on Android asks for a code from an SMS.
  autoComplete: Platform.OS === 'android' ? 'email-otp' : 'one-time-code',
  keyboardAppearance: 'dark',
  // OtpInput's default would cut the last digit from a pasted "012 345".
  maxLength: undefined,
};

/** A controlled OtpInput. onChange receives only digits, and only when they have changed. */
export default function EmailCodeField({ value, onChange }) {
  const colors = useColors();
  const inputRef = useRef(null);

  useEffect(() => {
    inputRef.current.setValue(value);
  }, [value]);

  function handleChangeText(text) {
    const digits = parseEmailCode(text, value);
    if (digits !== value) {
      onChange(digits);
    }
  }

  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={EMAIL_CODE_LENGTH}
      hideStick
      focusColor={colors.primary}
      textInputProps={{
        ...TEXT_INPUT_PROPS,
        value,
        onChangeText: handleChangeText,
        style: styles.input,
      }}
      textProps={{ maxFontSizeMultiplier: 1.5 }}
      theme={{
        containerStyle: styles.cells,
        pinCodeContainerStyle: [
          styles.cell,
          { backgroundColor: colors.input, borderColor: colors.inputBorder },
        ],
        focusedPinCodeContainerStyle: styles.focusedCell,
        pinCodeTextStyle: [styles.digit, { color: colors.text }],
      }}
    />
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view with opacity 0, which is OtpInput's default on Android.
  input: { opacity: 0.02, color: 'transparent' },
  cells: { gap: SPACE.sm },
  cell: { flex: 1, borderRadius: RADIUS.field },
  focusedCell: { borderWidth: 2 },
  digit: { fontSize: FONT_SIZE.title, fontWeight: '700' },
});
