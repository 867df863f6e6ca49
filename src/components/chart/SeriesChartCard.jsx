import { useState } from 'react';

import ChartCard from './ChartCard';
import { SERIES_DAY_COUNTS } from '../../../domain/series';
import { useSeriesQuery } from '../../hooks/useSeriesQuery';

/** Charts a metric that needs no unit conversion. Other props go to ChartCard. */
export default function SeriesChartCard({ metric, ...props }) {
  const [dayCount, setDayCount] = useState(SERIES_DAY_COUNTS[0]);
  const query = useSeriesQuery(metric, dayCount);

  return (
    <ChartCard
      query={query}
      points={query.data?.items ?? []}
      dayCount={dayCount}
      onChangeDayCount={setDayCount}
      {...props}
    />
  );
}
