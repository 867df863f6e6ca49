import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Card from '../../../../src/components/Card';
import Columns from '../../../../src/components/Columns';
import ScoreRing from '../../../../src/components/ScoreRing';
import Text from '../../../../src/components/Text';
import Touchable from '../../../../src/components/Touchable';
import TrendBadge, { describeTrend } from '../../../../src/components/TrendBadge';
import { RADIUS, SPACE } from '../../../../src/constants/layout';
import { buildScoreButtonProps } from '../../scores/buildScoreButtonProps';

function ScoreButton({ title, tone, score, trend, change, missingText, routeName }) {
  const navigation = useNavigation();
  const description = score === null ? missingText : `${score}, ${describeTrend(trend, change)}`;

  return (
    <Touchable
      aria-label={`${title}: ${description}`}
      onPress={() => navigation.navigate(routeName)}
      style={styles.button}
    >
      <ScoreRing score={score} tone={tone} />
      <Text isBold isCentered>
        {title}
      </Text>
      {score === null ? (
        <Text variant="secondary" tone="primary" isBold isCentered>
          {missingText}
        </Text>
      ) : (
        <TrendBadge trend={trend} change={change} />
      )}
    </Touchable>
  );
}

export default function ScoresCard({ scores }) {
  const { health, lifestyle } = buildScoreButtonProps(scores);

  return (
    <Card>
      <Columns>
        <ScoreButton title="Health score" {...health} missingText="Add measurements" />
        <ScoreButton title="Lifestyle score" {...lifestyle} missingText="Answer 12 questions" />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: SPACE.sm, borderRadius: RADIUS.field },
});
