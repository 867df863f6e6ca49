import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../constants/layout';

/** The base of every control: a role, press feedback and a touch target of at least 44 points. */
export default function Touchable({
  role = 'button',
  isDisabled = false,
  style,
  children,
  ...props
}) {
  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={isDisabled}
      {...props}
      style={[styles.touchable, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
