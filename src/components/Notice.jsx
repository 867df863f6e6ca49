import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { toTint } from '../constants/colors';
import { RADIUS, SPACE } from '../constants/layout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../hooks/useColors';

/** A tinted message. With tone 'danger' it is an error, which screen readers announce. */
export default function Notice({ message, tone = 'primary', icon }) {
  const backgroundColor = toTint(useColors()[tone]);
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : null);

  return (
    <View role={isError ? 'alert' : undefined} style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon ?? (isError ? 'alert-circle' : 'information-circle')} tone={tone} />
      <Text variant="secondary" tone="text">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
  },
});
