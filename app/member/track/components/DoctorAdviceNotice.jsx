import { isRaisedReading } from '../../../../domain/raisedReadings';
import Notice from '../../../../src/components/Notice';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';

// A glucose reading does not record whether the member had fasted.
const FINDINGS_BY_TYPE = {
  hba1c_pct: 'Your latest HbA1c is above the usual range.',
  glucose_mmol: 'If you had not eaten for 8 hours, your latest glucose is above the usual range.',
};

/** Shows the member advice that is not urgent. reading is their latest of its type, if any. */
export default function DoctorAdviceNotice({ reading }) {
  const { isOwner } = useViewedMember();

  if (!isOwner || !reading || !isRaisedReading(reading)) {
    return null;
  }
  return (
    <Notice
      message={`${FINDINGS_BY_TYPE[reading.type]} That is not a diagnosis, but it is worth raising with your doctor.`}
    />
  );
}
