import { StyleSheet, View } from 'react-native';

import { useMultipleChoice } from './useMultipleChoice';
import { PILLAR_LABELS, PILLARS } from '../../../domain/profile';
import Card from '../../../src/components/Card';
import CheckMark from '../../../src/components/CheckMark';
import Columns from '../../../src/components/Columns';
import IconTile from '../../../src/components/IconTile';
import Notice from '../../../src/components/Notice';
import Text from '../../../src/components/Text';
import { SPACE } from '../../../src/constants/layout';
import { PILLAR_STYLES } from '../../../src/constants/pillars';

const GOAL_DESCRIPTIONS = {
  nutrition: 'Eat in a way that lasts',
  exercise: 'Build up active minutes',
  stress: 'Unwind and sleep better',
  social: 'Stay close to people',
};

function GoalCard({ pillar, isSelected, onPress }) {
  return (
    <Card
      role="checkbox"
      aria-label={PILLAR_LABELS[pillar]}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile {...PILLAR_STYLES[pillar]} size={60} />
      <Text variant="subheading" isCentered>
        {PILLAR_LABELS[pillar]}
      </Text>
      <Text variant="secondary" isCentered>
        {GOAL_DESCRIPTIONS[pillar]}
      </Text>
      <View style={styles.checkMark}>
        <CheckMark isChecked={isSelected} />
      </View>
    </Card>
  );
}

export default function GoalsFields({ control }) {
  const { isSelected, toggleValue, errorMessage } = useMultipleChoice({
    control,
    name: 'goals',
    rules: { required: 'Choose at least one goal.' },
  });
  const cards = PILLARS.map((pillar) => (
    <GoalCard
      key={pillar}
      pillar={pillar}
      isSelected={isSelected(pillar)}
      onPress={() => toggleValue(pillar)}
    />
  ));

  return (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Columns>{cards.slice(0, 2)}</Columns>
      <Columns>{cards.slice(2)}</Columns>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.xxl },
  checkMark: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
