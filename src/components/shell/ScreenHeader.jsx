import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, SPACE } from '../../constants/layout';
import IconButton from '../IconButton';
import Text from '../Text';

export default function ScreenHeader({ title, subtitle, action, hasBackButton }) {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
      <View style={[styles.titles, !hasBackButton && styles.subtitleAbove]}>
        <Text variant={hasBackButton ? 'subheading' : 'title'} role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.lg,
    marginTop: SPACE.sm,
  },
  backButton: { marginLeft: -SPACE.md, marginRight: -SPACE.xs },
  titles: { flex: 1 },
  subtitleAbove: { flexDirection: 'column-reverse' },
});
