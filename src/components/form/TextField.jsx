import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { CONTROL_HEIGHT, FONT_SIZE, RADIUS, SPACE } from '../../constants/layout';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useColors } from '../../hooks/useColors';
import Icon from '../Icon';
import Text from '../Text';
import Field from './Field';

/** suffix is a unit symbol, and `trailing` a control inside the box. Other props go to TextInput. */
export default function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  icon,
  suffix,
  trailing,
  onBlur,
  style,
  ...props
}) {
  const colors = useColors();
  const isDark = useTheme().dark;
  const maxFontScale = useContext(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  const restingColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = errorMessage ? colors.danger : restingColor;

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={isLabelHidden ? null : label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.input, borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={maxFontScale}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondaryText}
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
        />
        {suffix && (
          <Text tone="secondaryText" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  // The box draws the focus indicator.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    fontSize: FONT_SIZE.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: SPACE.md, verticalAlign: 'top' },
  suffix: { flexShrink: 0 },
});
