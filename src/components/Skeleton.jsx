import { StyleSheet, View } from 'react-native';

import Card from './Card';
import { RADIUS, SPACE } from '../constants/layout';
import { useColors } from '../hooks/useColors';

const LINE_WIDTHS = ['45%', '90%', '70%'];

export default function Skeleton({ cardCount = 3 }) {
  const backgroundColor = useColors().divider;

  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width, backgroundColor }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.md },
  line: { height: 14, borderRadius: RADIUS.small },
});
