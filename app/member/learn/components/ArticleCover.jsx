import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import Icon from '../../../../src/components/Icon';
import { toTint } from '../../../../src/constants/colors';
import { useColors } from '../../../../src/hooks/useColors';
import { getArticleTopic } from '../articleDisplay';

/** A decorative banner in the colour of the article's topic. */
export default function ArticleCover({ article }) {
  const colors = useColors();
  const { icon, tone } = getArticleTopic(article);
  const tint = toTint(colors[tone]);

  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: tint }]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Circle cx="6%" cy="95%" r={70} fill={tint} />
        <Circle cx="26%" cy="22%" r={12} fill={tint} />
        <Circle cx="74%" cy="80%" r={8} fill={tint} />
        <Circle cx="96%" cy="5%" r={60} fill={tint} />
        <Circle cx="50%" cy="50%" r={38} fill={colors.card} />
      </Svg>
      <Icon name={icon} size={40} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { height: 112, alignItems: 'center', justifyContent: 'center' },
});
