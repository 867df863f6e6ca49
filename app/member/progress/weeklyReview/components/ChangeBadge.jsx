import Badge from '../../../../../src/components/Badge';
import TrendBadge from '../../../../../src/components/TrendBadge';

/** A positive change is an improvement. label describes a change other than 0. */
export default function ChangeBadge({ change, label }) {
  if (change === 0) {
    return <TrendBadge trend="level" />;
  }
  return <Badge tone={change > 0 ? 'success' : 'warning'} label={label} />;
}
