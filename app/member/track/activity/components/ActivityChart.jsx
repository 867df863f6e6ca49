import { useState } from 'react';

import SeriesChartCard from '../../../../../src/components/chart/SeriesChartCard';
import ChipSelect from '../../../../../src/components/ChipSelect';

const METRIC_OPTIONS = [
  { value: 'exercise_minutes', label: 'Exercise minutes', unitSymbol: 'min' },
  { value: 'steps', label: 'Steps', unitSymbol: 'steps' },
];

export default function ActivityChart() {
  const [metric, setMetric] = useState('exercise_minutes');
  const { label, unitSymbol } = METRIC_OPTIONS.find((option) => option.value === metric);

  return (
    <>
      <ChipSelect label="Chart" options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
      <SeriesChartCard kind="bar" metric={metric} title={label} unitSymbol={unitSymbol} />
    </>
  );
}
