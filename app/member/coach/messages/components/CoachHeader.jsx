import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../../../../src/components/Avatar';
import Text from '../../../../../src/components/Text';
import Touchable from '../../../../../src/components/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '../../../../../src/constants/layout';

export default function CoachHeader({ coachName }) {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <Avatar name={coachName} size={MIN_TOUCH_SIZE} />
      {/* The name is inside the link because one line of text is too small a touch target. */}
      <Touchable role="link" onPress={() => navigation.navigate('UrgentHelp')} style={styles.link}>
        <Text isBold numberOfLines={1}>
          {coachName ?? 'Your coach'}
        </Text>
        <Text variant="secondary">
          Not for emergencies.{' '}
          <Text variant="secondary" style={styles.underlined}>
            Get urgent help
          </Text>
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xs },
  link: { flexShrink: 1, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
