import { useNavigation } from '@react-navigation/native';

import DailyTotalCard from './DailyTotalCard';
import { WEEKLY_EXERCISE_TARGET_MINUTES } from '../../../../domain/thresholds';
import ProgressBar from '../../../../src/components/ProgressBar';
import Text from '../../../../src/components/Text';
import { PILLAR_STYLES } from '../../../../src/constants/pillars';
import { formatNumber } from '../../../../src/utils/textFormat';
import { openTab } from '../../openTab';

export default function ExerciseCard({ home }) {
  const navigation = useNavigation();

  return (
    <DailyTotalCard
      {...PILLAR_STYLES.exercise}
      title="Exercise"
      value={home.exerciseMinutesToday}
      unit="min today"
      onPress={() => openTab(navigation, 'Track', { segment: 'activity' })}
    >
      <ProgressBar
        label="Weekly exercise target"
        value={home.exerciseMinutesThisWeek}
        max={WEEKLY_EXERCISE_TARGET_MINUTES}
      />
      <Text variant="secondary">
        {formatNumber(home.exerciseMinutesThisWeek)} of {WEEKLY_EXERCISE_TARGET_MINUTES} this week
      </Text>
    </DailyTotalCard>
  );
}
