import { StyleSheet, View } from 'react-native';

import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';
import { SPACE } from '../constants/layout';

export default function InfoCard({ icon, tone, title, paragraphs }) {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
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
