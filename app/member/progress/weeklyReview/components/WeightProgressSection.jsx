import { WEIGHT_LOSS_TARGET_RATIO } from '../../../../../domain/thresholds';
import { formatStoredValue, getUnit } from '../../../../../domain/units';
import Badge from '../../../../../src/components/Badge';
import Card from '../../../../../src/components/Card';
import ProgressBar from '../../../../../src/components/ProgressBar';
import Section from '../../../../../src/components/Section';
import Text from '../../../../../src/components/Text';
import { useViewedMember } from '../../../../../src/context/ViewedMemberContext';
import { useTodayDate } from '../../../../../src/hooks/useDeviceState';
import { formatShortDate } from '../../../../../src/utils/dateFormat';

const TITLE = `Towards ${WEIGHT_LOSS_TARGET_RATIO * 100}% weight loss`;

function describeLoss({ lossKg, targetLossKg, isTargetReached }, unit) {
  const lossText = formatStoredValue(lossKg, unit);
  const targetText = formatStoredValue(targetLossKg, unit);
  if (isTargetReached) {
    return `${lossText} lost`;
  }
  return lossKg > 0
    ? `${lossText} of ${targetText} lost`
    : `Aiming for ${targetText} below the start`;
}

export default function WeightProgressSection({ progress }) {
  const { member } = useViewedMember();
  const todayDate = useTodayDate();
  const unit = getUnit('weight', member.units);
  const formatReading = (weightKg, date) =>
    `${formatStoredValue(weightKg, unit)} on ${formatShortDate(date, todayDate)}`;

  return (
    <Section title={TITLE}>
      <Card>
        <Text variant="subheading">{describeLoss(progress, unit)}</Text>
        <ProgressBar
          label={TITLE}
          tone="success"
          value={progress.lossKg}
          max={progress.targetLossKg}
        />
        <Text variant="secondary">
          {`Start: ${formatReading(progress.startKg, progress.startDate)}\n`}
          {`Latest: ${formatReading(progress.latestKg, progress.latestDate)}`}
        </Text>
        {progress.isTargetReached && <Badge tone="success" icon="trophy" label="Target reached" />}
      </Card>
    </Section>
  );
}
