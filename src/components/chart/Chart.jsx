import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import ChartAxes from './ChartAxes';
import { buildBarPath, calculateChartLayout, findNearestPoint } from './chartLayout';
import ChartLine from './ChartLine';
import { useColors } from '../../hooks/useColors';

const CHART_HEIGHT = 180;
const INITIAL_WIDTH = 320;
const BAR_WIDTH_RATIO = 0.7;
// The axis covers these multiples of the target, so that its band and the band's edge are visible.
const TARGET_AXIS_RATIOS = [0.97, 1.01];

/**
 * Draws points, a non-empty array of { date, value } in date order, as kind 'line' or 'bar'.
 * secondaryPoints add a second line. Touching the chart calls onSelectDate with the nearest point's date.
 */
export default function Chart({
  kind,
  tone,
  points,
  secondaryPoints = [],
  startDate,
  endDate,
  target,
  summary,
  selectedDate,
  onSelectDate,
}) {
  const colors = useColors();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const targetValues = target ? TARGET_AXIS_RATIOS.map((ratio) => target.max * ratio) : [];
  const layout = calculateChartLayout({
    seriesList: [points, secondaryPoints],
    startDate,
    endDate,
    includedValues: kind === 'bar' ? [0, ...targetValues] : targetValues,
    width,
    height: CHART_HEIGHT,
  });
  const { plot } = layout;
  const [primarySeries, secondarySeries] = layout.seriesList;
  const selectedPoint = primarySeries.find((point) => point.date === selectedDate);

  function handleTouch({ nativeEvent }) {
    onSelectDate(findNearestPoint(primarySeries, nativeEvent.locationX).date);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <ChartAxes layout={layout} target={target} />
        {kind === 'bar' ? (
          <Path
            d={buildBarPath(primarySeries, plot.bottom)}
            stroke={colors[tone]}
            strokeWidth={layout.dayWidth * BAR_WIDTH_RATIO}
          />
        ) : (
          <ChartLine points={primarySeries} color={colors[tone]} baselineY={plot.bottom} />
        )}
        {secondarySeries.length > 0 && <ChartLine points={secondarySeries} color={colors.accent} />}
        {selectedPoint && (
          <>
            <Line
              x1={selectedPoint.x}
              x2={selectedPoint.x}
              y1={plot.top}
              y2={plot.bottom}
              stroke={colors.inputBorder}
              strokeDasharray="3 3"
            />
            <Circle
              cx={selectedPoint.x}
              cy={selectedPoint.y}
              r={6}
              fill={colors[tone]}
              stroke={colors.card}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // With box-only, locationX is relative to this view and never to a shape inside it.
  chart: { height: CHART_HEIGHT, overflow: 'hidden', pointerEvents: 'box-only' },
});
