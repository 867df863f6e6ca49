import { StyleSheet } from 'react-native';

import Icon from '../../../../../src/components/Icon';
import Text from '../../../../../src/components/Text';
import Touchable from '../../../../../src/components/Touchable';
import { SPACE } from '../../../../../src/constants/layout';

/** links are from useTaskLinks. indent aligns them with the task's text. */
export default function TaskLinks({ links, indent }) {
  return links.map(({ icon, label, onPress }) => (
    <Touchable
      key={label}
      role="link"
      aria-label={label}
      onPress={onPress}
      style={[styles.link, { paddingLeft: SPACE.lg + indent }]}
    >
      <Icon name={icon} size={18} tone="primaryText" />
      <Text variant="secondary" tone="primary" isBold>
        {label}
      </Text>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingRight: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
});
