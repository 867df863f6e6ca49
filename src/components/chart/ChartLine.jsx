import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { buildLinePath } from './chartLayout';

const MAX_MARKER_COUNT = 40;

/** Draws a line through points, with a gradient down to baselineY when that is given. */
export default function ChartLine({ points, color, baselineY }) {
  const gradientId = useId();
  const linePath = buildLinePath(points);
  const markedPoints = points.length <= MAX_MARKER_COUNT ? points : points.slice(-1);

  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.25} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {baselineY !== undefined && (
        <Path d={`${linePath}V${baselineY}H${points[0].x}Z`} fill={`url(#${gradientId})`} />
      )}
      <Path d={linePath} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
      {markedPoints.map(({ date, x, y }) => (
        <Circle key={date} testID="chart-point" cx={x} cy={y} r={3.5} fill={color} />
      ))}
    </G>
  );
}
