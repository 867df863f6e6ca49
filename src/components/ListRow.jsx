import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';
import { SPACE } from '../constants/layout';

/**
 * icon and tone draw an IconTile where `leading` would stand. With onPress the row is one control,
 * other props go to Touchable, and `trailing` defaults to a chevron. children follow the subtitle.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const hasChevron = Boolean(props.onPress) && trailing === undefined;

  return (
    <Container {...props} style={styles.row}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <Text isBold>{title}</Text>
        {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
        {children && <View style={styles.extra}>{children}</View>}
      </View>
      {hasChevron ? <Icon name="chevron-forward" /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  content: { flex: 1 },
  extra: { paddingTop: SPACE.xs },
});
