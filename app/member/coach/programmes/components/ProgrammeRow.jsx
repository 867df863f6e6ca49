import { useNavigation } from '@react-navigation/native';

import Badge from '../../../../../src/components/Badge';
import ListRow from '../../../../../src/components/ListRow';
import Text from '../../../../../src/components/Text';
import { PILLAR_STYLES } from '../../../../../src/constants/pillars';
import { formatPillarAndLength } from '../programmeText';

export default function ProgrammeRow({ programme, isCompleted }) {
  const navigation = useNavigation();
  const reason = programme.reason && (
    <Text variant="secondary" tone="primary">
      {programme.reason}
    </Text>
  );

  return (
    <ListRow
      {...PILLAR_STYLES[programme.pillar]}
      title={programme.title}
      subtitle={formatPillarAndLength(programme)}
      onPress={() => navigation.navigate('ProgrammeDetail', { programmeId: programme.id })}
    >
      {isCompleted ? <Badge tone="success" icon="trophy" label="Completed" /> : reason}
    </ListRow>
  );
}
