import { StyleSheet, View } from 'react-native';

import { PILLAR_LABELS } from '../../../../domain/profile';
import Badge from '../../../../src/components/Badge';
import Text from '../../../../src/components/Text';
import { SPACE } from '../../../../src/constants/layout';
import { PILLAR_STYLES } from '../../../../src/constants/pillars';
import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useTodayDate } from '../../../../src/hooks/useDeviceState';
import { formatShortDate } from '../../../../src/utils/dateFormat';
import TickControl from '../components/TickControl';

function getAuthorLabel({ coachId }, member) {
  if (coachId === 'system') return 'Questionnaire';
  return (coachId === member.coachId && member.coachName) || 'Coach';
}

export default function RecommendationRow({ recommendation }) {
  const { api } = useServices();
  const { member } = useViewedMember();
  const todayDate = useTodayDate();
  const { id, pillar, text, done, createdAt } = recommendation;
  const caption = `${getAuthorLabel(recommendation, member)} · ${formatShortDate(createdAt, todayDate)}`;

  return (
    <TickControl
      label={text}
      hint={caption}
      isDone={done}
      saveIsDone={(isDone) => api.recommendations.setRecommendationDone(id, isDone)}
    >
      <Text tone={done ? 'secondaryText' : 'text'}>{text}</Text>
      <View style={styles.details}>
        <Badge label={PILLAR_LABELS[pillar]} {...PILLAR_STYLES[pillar]} />
        <Text variant="secondary">{caption}</Text>
      </View>
    </TickControl>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingTop: SPACE.sm,
  },
});
