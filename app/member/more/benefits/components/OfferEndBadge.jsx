import Badge from '../../../../../src/components/Badge';
import { useTodayDate } from '../../../../../src/hooks/useDeviceState';
import { formatShortDate } from '../../../../../src/utils/dateFormat';

export default function OfferEndBadge({ offer }) {
  const todayDate = useTodayDate();

  if (offer.validUntil === todayDate) {
    return <Badge icon="time" tone="warning" label="Ends today" />;
  }
  return <Badge icon="calendar" label={`Until ${formatShortDate(offer.validUntil, todayDate)}`} />;
}
