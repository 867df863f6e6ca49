import { useTheme } from 'react-native-paper';
import { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { toTint } from '../../constants/colors';
import { FONT_SIZE } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { formatShortDate } from '../../utils/dateFormat';
import { formatNumber } from '../../utils/textFormat';

/** Draws the grid, both axes' labels and the band of target values. */
export default function ChartAxes({ layout, target }) {
  const colors = useColors();
  const { plot, valueTicks, dateTicks, getY } = layout;
  const labelProps = {
    fill: colors.secondaryText,
    fontSize: FONT_SIZE.caption,
    fontFamily: useTheme().fonts.default.fontFamily,
  };
  const endDate = dateTicks.at(-1).date;

  return (
    <G>
      {target && (
        <Rect
          x={plot.left}
          y={getY(target.max)}
          width={plot.right - plot.left}
          height={plot.bottom - getY(target.max)}
          fill={toTint(colors.success)}
        />
      )}
      {valueTicks.map(({ value, y }) => (
        <G key={value}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.divider} />
          <SvgText x={0} y={y + 4} {...labelProps}>
            {formatNumber(value)}
          </SvgText>
        </G>
      ))}
      {dateTicks.map(({ date, x, anchor }) => (
        <SvgText key={anchor} x={x} y={plot.bottom + 19} textAnchor={anchor} {...labelProps}>
          {formatShortDate(date, endDate)}
        </SvgText>
      ))}
    </G>
  );
}
