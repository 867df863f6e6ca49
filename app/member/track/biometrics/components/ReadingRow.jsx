import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { formatReading } from '../../../../../domain/biometrics';
import { findUrgentAdvice } from '../../../../../domain/urgentReadings';
import Badge from '../../../../../src/components/Badge';
import ListRow from '../../../../../src/components/ListRow';
import { useViewedMember } from '../../../../../src/context/ViewedMemberContext';
import { useTodayDate } from '../../../../../src/hooks/useDeviceState';
import { formatDayAndTime } from '../../../../../src/utils/dateFormat';

function describeSource(source, isOwner) {
  const manualLabel = isOwner ? 'Entered by you' : 'Entered by the member';
  return { manual: manualLabel, wearable: 'From a device', lab: 'Lab result' }[source];
}

function ReadingRow({ reading }) {
  const navigation = useNavigation();
  const { member, isOwner } = useViewedMember();
  const todayDate = useTodayDate();
  const advice = findUrgentAdvice(reading);

  function openReading() {
    if (reading.labResultId) {
      navigation.navigate('LabResult', { labResultId: reading.labResultId });
    } else {
      navigation.navigate('BiometricForm', { reading });
    }
  }

  return (
    <ListRow
      title={formatReading(reading, member.units)}
      subtitle={`${formatDayAndTime(reading.measuredAt, todayDate, reading.localDate)} · ${describeSource(reading.source, isOwner)}`}
      onPress={isOwner ? openReading : undefined}
    >
      {advice && <Badge tone="danger" icon="alert-circle" label={advice.title} />}
    </ListRow>
  );
}

export default memo(ReadingRow);
