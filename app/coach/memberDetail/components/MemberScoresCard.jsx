import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Card from '../../../../src/components/Card';
import IconTile from '../../../../src/components/IconTile';
import ScoreRing from '../../../../src/components/ScoreRing';
import Text from '../../../../src/components/Text';
import Touchable from '../../../../src/components/Touchable';
import { describeTrend } from '../../../../src/components/TrendBadge';
import { RADIUS, SPACE } from '../../../../src/constants/layout';
import { buildScoreButtonProps } from '../../../member/scores/buildScoreButtonProps';

const RING_SIZE = 68;

function ScoreButton({ title, tone, score, trend, change, routeName }) {
  const navigation = useNavigation();
  const hasScore = score !== null;
  const caption = hasScore ? describeTrend(trend, change) : 'No score yet';

  return (
    <Touchable
      aria-label={hasScore ? `${title} score: ${score}, ${caption}` : `${title}: ${caption}`}
      onPress={() => navigation.navigate(routeName)}
      style={styles.button}
    >
      {hasScore ? (
        <ScoreRing score={score} tone={tone} size={RING_SIZE} />
      ) : (
        <IconTile icon="hourglass" tone={tone} />
      )}
      <View>
        <Text isBold>{title}</Text>
        <Text variant="secondary">{caption}</Text>
      </View>
    </Touchable>
  );
}

export default function MemberScoresCard({ scores }) {
  const { health, lifestyle } = buildScoreButtonProps(scores);

  return (
    <Card style={styles.card}>
      <ScoreButton title="Health" {...health} />
      <ScoreButton title="Lifestyle" {...lifestyle} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.field,
  },
});
