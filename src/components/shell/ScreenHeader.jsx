import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, SPACE } from '../../constants/layout';
import IconButton from '../IconButton';
import Text from '../Text';

// The header does not scroll, so it must leave room for the content when text is enlarged.
const MAX_HEADER_FONT_SCALE = 1.4;

export default function ScreenHeader({ title, subtitle, action, hasBackButton }) {
  const navigation = useNavigation();
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };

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
        <Text variant={hasBackButton ? 'subheading' : 'title'} role="heading" {...textProps}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="secondary" {...textProps}>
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
    marginTop: SPACE.md,
  },
  backButton: { marginLeft: -SPACE.md, marginRight: -SPACE.xs },
  titles: { flex: 1 },
  subtitleAbove: { flexDirection: 'column-reverse' },
});
