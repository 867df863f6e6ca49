import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import ListRow from '../../../../../src/components/ListRow';
import { useViewedMember } from '../../../../../src/context/ViewedMemberContext';
import { useTodayDate } from '../../../../../src/hooks/useDeviceState';
import { formatDay } from '../../../../../src/utils/dateFormat';
import { describeSource, formatTotals } from '../activityFormat';

function ActivityDayRow({ day }) {
  const navigation = useNavigation();
  const { isOwner } = useViewedMember();
  const todayDate = useTodayDate();
  const sourceLabels = day.records.map((record) => describeSource(record.source, isOwner));

  return (
    <ListRow
      title={formatTotals(day)}
      subtitle={[formatDay(day.date, todayDate), ...sourceLabels].join(' · ')}
      onPress={isOwner ? () => navigation.navigate('ActivityForm', { day }) : undefined}
    />
  );
}

export default memo(ActivityDayRow);
