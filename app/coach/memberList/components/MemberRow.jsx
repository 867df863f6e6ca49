import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMemberName } from '../../../../domain/profile';
import Avatar from '../../../../src/components/Avatar';
import Badge from '../../../../src/components/Badge';
import Card from '../../../../src/components/Card';
import Icon from '../../../../src/components/Icon';
import Text from '../../../../src/components/Text';
import { SPACE } from '../../../../src/constants/layout';
import { useServices } from '../../../../src/context/ServicesContext';
import { useHasLargeText } from '../../../../src/hooks/useHasLargeText';
import { listReasonBadges } from '../reasonBadges';

function Score({ label, score }) {
  return (
    <>
      {label}{' '}
      <Text variant="secondary" isBold>
        {score ?? '–'}
      </Text>
    </>
  );
}

function Scores({ health, lifestyle }) {
  if (health === null && lifestyle === null) {
    return <Text variant="secondary">No scores yet</Text>;
  }
  return (
    <Text variant="secondary">
      <Score label="Health" score={health} /> · <Score label="Lifestyle" score={lifestyle} />
    </Text>
  );
}

function MemberRow({ member }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const hasLargeText = useHasLargeText();
  const name = getMemberName(member);

  function openMember() {
    navigation.navigate('CoachedMember', {
      memberId: member.id,
      screen: 'MemberDetail',
      params: { segment: member.reasons[0] === 'labs' ? 'labs' : 'overview' },
    });
  }

  return (
    <Card onPress={openMember} style={styles.card}>
      <View style={styles.row}>
        {!hasLargeText && <Avatar name={name} />}
        <View style={styles.titles}>
          <Text isBold>{name}</Text>
          <Scores {...member.scores} />
        </View>
        <Icon name="chevron-forward" />
      </View>
      {listReasonBadges(member, clock.now()).map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Card>
  );
}

export default memo(MemberRow);

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
});
