import { StyleSheet, View } from 'react-native';

import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';
import { SPACE } from '../constants/layout';
import { useHasLargeText } from '../hooks/useHasLargeText';

export default function InfoCard({ icon, tone, title, paragraphs }) {
  const hasLargeText = useHasLargeText();

  return (
    <Card>
      <View style={styles.header}>
        {!hasLargeText && <IconTile icon={icon} tone={tone} />}
        <Text variant="subheading" role="heading">
          {title}
        </Text>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
