import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { toTint } from '../constants/colors';
import { RADIUS } from '../constants/layout';
import { useColors } from '../hooks/useColors';

/** Shows the first letter of name, or a person icon without one. */
export default function Avatar({ name, size = 48 }) {
  const backgroundColor = toTint(useColors().primary);
  const [initial] = Array.from(name ?? '');

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {initial ? (
        <Text
          isBold
          tone="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} tone="primaryText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
