import { useState } from 'react';

import Card from '../../../../../src/components/Card';
import Chart from '../../../../../src/components/chart/Chart';
import Text from '../../../../../src/components/Text';
import { describePoint } from '../summary/trendsSection';

export default function SummaryChart({ chart }) {
  const { title, caption, points, secondaryPoints, startDate, endDate } = chart;
  const [selectedDate, setSelectedDate] = useState(null);
  const selectedPoint = points.find(({ date }) => date === selectedDate);

  return (
    <Card>
      <Text isBold>{title}</Text>
      <Chart
        kind="line"
        tone="primary"
        points={points}
        secondaryPoints={secondaryPoints}
        startDate={startDate}
        endDate={endDate}
        summary={`Chart of ${title}`}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
      />
      <Text variant="secondary">
        {selectedPoint ? describePoint(chart, selectedPoint) : caption}
      </Text>
    </Card>
  );
}
