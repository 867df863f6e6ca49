import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import ReviewStatusBadge from './ReviewStatusBadge';
import { formatLabValue, toLabReading } from '../../../../../domain/labs';
import { findUrgentAdvice } from '../../../../../domain/urgentReadings';
import Badge from '../../../../../src/components/Badge';
import ListRow from '../../../../../src/components/ListRow';
import { useViewedMember } from '../../../../../src/context/ViewedMemberContext';
import { useTodayDate } from '../../../../../src/hooks/useDeviceState';
import { formatDay } from '../../../../../src/utils/dateFormat';

function ReportRow({ report, dayText }) {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="document-text"
      tone="accent"
      title={report.fileName}
      subtitle={dayText}
      onPress={() => navigation.navigate('LabReport', { report })}
    >
      <ReviewStatusBadge status={report.status} />
    </ListRow>
  );
}

function ValueRow({ labResult, dayText }) {
  const navigation = useNavigation();
  const { member, isOwner } = useViewedMember();
  const isFromCoach = labResult.enteredBy === 'coach';
  const reading = toLabReading(labResult);
  const advice = reading && findUrgentAdvice(reading);
  const openForm = () => navigation.navigate('LabResult', { labResult });

  return (
    <ListRow
      icon="flask"
      title={`${labResult.test}: ${formatLabValue(labResult, member.units)}`}
      subtitle={isFromCoach ? `${dayText} · Entered by a coach` : dayText}
      onPress={isOwner || isFromCoach ? openForm : undefined}
    >
      {advice && <Badge tone="danger" icon="alert-circle" label={advice.title} />}
    </ListRow>
  );
}

function LabResultRow({ labResult }) {
  const dayText = formatDay(labResult.takenAt, useTodayDate());

  return labResult.fileId ? (
    <ReportRow report={labResult} dayText={dayText} />
  ) : (
    <ValueRow labResult={labResult} dayText={dayText} />
  );
}

export default memo(LabResultRow);
