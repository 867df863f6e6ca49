import Badge from './Badge';

const STYLES_BY_TREND = {
  up: { icon: 'arrow-up', tone: 'success' },
  down: { icon: 'arrow-down', tone: 'warning' },
  level: { icon: 'arrow-forward', tone: 'secondaryText' },
};

export function describeTrend(trend, change) {
  return { up: `Up ${change}`, down: `Down ${-change}`, level: 'Steady' }[trend];
}

export default function TrendBadge({ trend, change }) {
  return <Badge {...STYLES_BY_TREND[trend]} label={describeTrend(trend, change)} />;
}
