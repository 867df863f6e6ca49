import { ActivityIndicator, StyleSheet } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../constants/layout';
import { useColors } from '../hooks/useColors';

const TONES_BY_VARIANT = {
  primary: { fill: 'primary', border: 'primary', content: 'onFill' },
  secondary: { fill: 'card', border: 'inputBorder', content: 'text' },
  danger: { fill: 'danger', border: 'danger', content: 'onFill' },
  text: { content: 'primaryText' },
  dangerText: { content: 'danger' },
};

/** Paper's own Button cuts its label to one line, which enlarged text does not fit. */
export default function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
  ...props
}) {
  const colors = useColors();
  const tones = TONES_BY_VARIANT[variant];
  const colorStyle = {
    backgroundColor: colors[tones.fill],
    borderColor: colors[tones.border] ?? 'transparent',
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, colorStyle, isDisabled && !isLoading && styles.disabled, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[tones.content]} />}
      {icon && !isLoading && <Icon name={icon} tone={tones.content} />}
      <Text isBold isCentered tone={tones.content}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  disabled: { opacity: 0.45 },
});
