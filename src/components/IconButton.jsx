import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';
import { RADIUS } from '../constants/layout';

export default function IconButton({ icon, label, tone = 'text', isDisabled, onPress, style }) {
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  disabled: { opacity: 0.45 },
});
