import { StyleSheet } from 'react-native';

import Card from './Card';
import CheckMark from './CheckMark';
import Text from './Text';
import { SPACE } from '../constants/layout';

/** One full-width choice. role is 'radio' or 'checkbox'. */
export default function ChoiceCard({ label, role = 'radio', isSelected, onPress }) {
  return (
    <Card
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <Text isBold={isSelected}>{label}</Text>
      <CheckMark isChecked={isSelected} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACE.md,
  },
});
