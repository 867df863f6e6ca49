import { StyleSheet, View } from 'react-native';

import Card from '../../../src/components/Card';
import CheckMark from '../../../src/components/CheckMark';
import Text from '../../../src/components/Text';
import Touchable from '../../../src/components/Touchable';
import { RADIUS, SPACE } from '../../../src/constants/layout';
import { useColors } from '../../../src/hooks/useColors';

function OptionRow({ label, isSelected, onPress }) {
  const colors = useColors();

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && { backgroundColor: colors.selected }]}
    >
      <CheckMark isChecked={isSelected} />
      <Text>{label}</Text>
    </Touchable>
  );
}

export default function QuestionCard({ question, caption, value, hasError, onChange, onLayout }) {
  const colors = useColors();

  return (
    <Card onLayout={onLayout} style={[styles.card, hasError && { borderColor: colors.danger }]}>
      {/* The error replaces the caption, so that no question moves during a scroll to it. */}
      <Text variant="overline" tone={hasError ? 'danger' : 'secondaryText'}>
        {hasError ? 'Needs an answer' : caption}
      </Text>
      <Text variant="subheading" role="heading">
        {question.text}
      </Text>
      <View role="radiogroup" aria-label={question.text} style={styles.options}>
        {question.options.map((option) => (
          <OptionRow
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  options: { marginHorizontal: -SPACE.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.sm,
    borderRadius: RADIUS.field,
  },
});
