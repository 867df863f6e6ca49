import Svg, { Path } from 'react-native-svg';

import { LOGO_COLORS } from '../constants/colors';

const PETAL_PATH = 'M-3-3H-25A22 22 0 1 1-3-25Z';

export default function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      {LOGO_COLORS.map((color, index) => (
        <Path key={color} d={PETAL_PATH} fill={color} transform={`rotate(${index * 90})`} />
      ))}
    </Svg>
  );
}
