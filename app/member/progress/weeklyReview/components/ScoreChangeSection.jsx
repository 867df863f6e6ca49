import { StyleSheet, View } from 'react-native';

import ChangeBadge from './ChangeBadge';
import { BIOMETRIC_DEFINITIONS } from '../../../../../domain/biometrics';
import { BIOMETRIC_TYPE_BY_FACTOR } from '../../../../../domain/healthScore';
import { PILLAR_LABELS } from '../../../../../domain/profile';
import ListRow from '../../../../../src/components/ListRow';
import RowGroup from '../../../../../src/components/RowGroup';
import Section from '../../../../../src/components/Section';
import Text from '../../../../../src/components/Text';
import { SPACE } from '../../../../../src/constants/layout';
import { formatCount } from '../../../../../src/utils/textFormat';
import { formatCountChange } from '../reviewText';

function getFactorLabel(id) {
  if (id in BIOMETRIC_TYPE_BY_FACTOR) {
    return BIOMETRIC_DEFINITIONS[BIOMETRIC_TYPE_BY_FACTOR[id]].label;
  }
  if (id in PILLAR_LABELS) {
    return `${PILLAR_LABELS[id]} answers`;
  }
  return id === 'taskBonus' ? 'Task bonus' : 'Changes to the profile or earlier readings';
}

function describeFactor({ id, change }) {
  return `${getFactorLabel(id)}: ${change > 0 ? '+' : '−'}${formatCount(Math.abs(change), 'point')}`;
}

function ScoreChangeRow({ title, scoreChange: { score, change, factors }, ...rowProps }) {
  if (score === null) {
    return <ListRow {...rowProps} title={title} subtitle="No score yet" />;
  }
  if (change === null) {
    return (
      <ListRow {...rowProps} title={`${title} ${score}`} subtitle="No score the week before" />
    );
  }
  return (
    <ListRow {...rowProps} title={`${title} ${score}`} subtitle={`Week before: ${score - change}`}>
      <View style={styles.details}>
        {factors.map((factor) => (
          <Text key={factor.id}>{describeFactor(factor)}</Text>
        ))}
        <ChangeBadge change={change} label={formatCountChange(change, 'point')} />
      </View>
    </ListRow>
  );
}

export default function ScoreChangeSection({ review }) {
  return (
    <Section title="What moved the scores">
      <RowGroup>
        <ScoreChangeRow icon="heart" title="Health score" scoreChange={review.health} />
        <ScoreChangeRow
          icon="sparkles"
          tone="success"
          title="Lifestyle score"
          scoreChange={review.lifestyle}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACE.xs },
});
