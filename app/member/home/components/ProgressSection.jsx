import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../../src/components/ListRow';
import RowGroup from '../../../../src/components/RowGroup';
import Section from '../../../../src/components/Section';
import { useTodayDate } from '../../../../src/hooks/useDeviceState';
import CheckInCard from '../../progress/checkIn/components/CheckInCard';
import CheckInRow from '../../progress/checkIn/components/CheckInRow';

export default function ProgressSection({ home }) {
  const navigation = useNavigation();
  const todayDate = useTodayDate();
  const { checkInToday } = home;

  return (
    <Section title="Your progress">
      {/* The key discards unsaved answers at midnight. */}
      {!checkInToday && <CheckInCard key={todayDate} />}
      <RowGroup>
        {checkInToday && <CheckInRow title="Checked in today" checkIn={checkInToday} />}
        <ListRow
          icon="calendar"
          title="Weekly review"
          subtitle="What changed, and what to try next"
          onPress={() => navigation.navigate('WeeklyReview')}
        />
        <ListRow
          icon="notifications"
          tone="warning"
          title="Reminders"
          subtitle="A nudge at times that suit you"
          onPress={() => navigation.navigate('Reminders')}
        />
      </RowGroup>
    </Section>
  );
}
