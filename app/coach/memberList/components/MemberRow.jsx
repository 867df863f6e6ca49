import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../../../src/components/Avatar';
import Badge from '../../../../src/components/Badge';
import Card from '../../../../src/components/Card';
import Icon from '../../../../src/components/Icon';
import Text from '../../../../src/components/Text';
import { SPACE } from '../../../../src/constants/layout';
import { useServices } from '../../../../src/context/ServicesContext';
import { getMemberName } from '../../memberText';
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
  const name = getMemberName(member);

  return (
    <Card
      onPress={() => navigation.navigate('CoachedMember', { memberId: member.id })}
      style={styles.card}
    >
      <View style={styles.row}>
        <Avatar name={name} />
        <View style={styles.titles}>
          <Text isBold numberOfLines={2}>
            {name}
          </Text>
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
