import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { toTint } from '../constants/colors';
import { RADIUS } from '../constants/layout';
import { useColors } from '../hooks/useColors';

export default function IconTile({ icon, tone = 'primary', size = 44 }) {
  const backgroundColor = toTint(useColors()[tone]);

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.field },
});
