import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../../src/components/Button';
import Card from '../../../../../src/components/Card';
import IconTile from '../../../../../src/components/IconTile';
import Text from '../../../../../src/components/Text';
import { SPACE } from '../../../../../src/constants/layout';
import { useViewedMember } from '../../../../../src/context/ViewedMemberContext';
import { useIsOnline } from '../../../../../src/hooks/useDeviceState';
import { FOCUS_SUGGESTIONS } from '../focusSuggestions';

export default function FocusCard({ focus }) {
  const navigation = useNavigation();
  const { isOwner } = useViewedMember();
  const isOnline = useIsOnline();
  const { icon, title, message, buttonLabel, openScreen } = FOCUS_SUGGESTIONS[focus.id];

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <View style={styles.titles}>
          <Text variant="overline" role="heading">
            Suggested focus
          </Text>
          <Text variant="subheading">{title}</Text>
        </View>
      </View>
      <Text variant="secondary">{message}</Text>
      {isOwner && (
        <Button
          label={buttonLabel}
          isDisabled={!isOnline}
          onPress={() => openScreen(navigation, focus)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
});
