import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';
import { SPACE } from '../constants/layout';
import { useHasLargeText } from '../hooks/useHasLargeText';

/**
 * icon and tone draw an IconTile where `leading` would stand. With onPress the row is one control,
 * other props go to Touchable, and `trailing` defaults to a chevron. children follow the subtitle.
 * `detail`, a badge or short text, stands before `trailing`. Enlarged text needs the row's width, so
 * it hides the icon and moves `detail` below the subtitle.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  detail,
  trailing,
  children,
  ...props
}) {
  const hasLargeText = useHasLargeText();
  const Container = props.onPress ? Touchable : View;
  const hasChevron = Boolean(props.onPress) && trailing === undefined;

  return (
    <Container {...props} style={styles.row}>
      {icon && !hasLargeText ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <Text isBold>{title}</Text>
        {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
        {hasLargeText && detail && <View style={styles.extra}>{detail}</View>}
        {children && <View style={styles.extra}>{children}</View>}
      </View>
      {!hasLargeText && detail}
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
