import { StyleSheet, View } from 'react-native';

import Card from '../../../../src/components/Card';
import ScoreRing from '../../../../src/components/ScoreRing';
import Text from '../../../../src/components/Text';
import { SPACE } from '../../../../src/constants/layout';
import { useHasLargeText } from '../../../../src/hooks/useHasLargeText';

export default function ScoreSummaryCard({ score, tone, title, message }) {
  const hasLargeText = useHasLargeText();

  return (
    <Card style={!hasLargeText && styles.row}>
      {score !== null && <ScoreRing score={score} tone={tone} size={92} />}
      <View style={styles.content}>
        <Text variant="subheading">{title}</Text>
        <Text variant="secondary">{message}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  content: { flexShrink: 1 },
});
