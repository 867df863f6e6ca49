import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '../../hooks/useColors';

const GLOW_OPACITY = 0.2;

function GlowBackground() {
  const colors = useColors();
  const idPrefix = useId();
  const glows = [
    { id: `${idPrefix}top`, corner: '0%', color: colors.glowTop },
    { id: `${idPrefix}bottom`, corner: '100%', color: colors.glowBottom },
  ];

  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        {glows.map(({ id, corner, color }) => (
          <RadialGradient key={id} id={id} cx={corner} cy={corner} fx={corner} fy={corner} r="65%">
            <Stop offset="0" stopColor={color} stopOpacity={GLOW_OPACITY} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {glows.map(({ id }) => (
        <Rect key={id} width="100%" height="100%" fill={`url(#${id})`} />
      ))}
    </Svg>
  );
}

export default memo(GlowBackground);
