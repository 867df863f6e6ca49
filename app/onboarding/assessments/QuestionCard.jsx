import { StyleSheet } from 'react-native';

import Card from '../../../src/components/Card';
import RadioGroup from '../../../src/components/RadioGroup';
import Text from '../../../src/components/Text';
import { SPACE } from '../../../src/constants/layout';
import { useColors } from '../../../src/hooks/useColors';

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
      <RadioGroup
        label={question.text}
        options={question.options}
        value={value}
        onChange={onChange}
        style={styles.options}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  options: { marginHorizontal: -SPACE.sm },
});
