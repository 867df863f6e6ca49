import { useWatch } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { countCharacters, MAX_MESSAGE_LENGTH } from '../../../../../domain/messages';
import Field from '../../../../../src/components/form/Field';
import TextField from '../../../../../src/components/form/TextField';
import IconButton from '../../../../../src/components/IconButton';
import { CONTROL_HEIGHT, SPACE } from '../../../../../src/constants/layout';
import { useColors } from '../../../../../src/hooks/useColors';
import { formatCount } from '../../../../../src/utils/textFormat';

const REMAINING_COUNT_HINT_THRESHOLD = 200;
// Of the window's height. The keyboard takes almost half, and the thread must stay visible.
const MAX_INPUT_HEIGHT_RATIO = 0.15;

function getLengthHint(remainingCount) {
  return remainingCount <= REMAINING_COUNT_HINT_THRESHOLD
    ? `${formatCount(remainingCount, 'character')} left`
    : null;
}

function SendButton({ mutation, isDisabled }) {
  const { accent } = useColors();

  if (mutation.isPending) {
    return <ActivityIndicator aria-label="Sending" color={accent} style={styles.sendButton} />;
  }
  return (
    <IconButton
      icon="send"
      label="Send"
      tone="onFill"
      isDisabled={isDisabled || mutation.isDisabled}
      onPress={mutation.mutate}
      style={[styles.sendButton, { backgroundColor: accent }]}
    />
  );
}

/** renderAccessory({ insertText }) optionally returns a control, which stands before the field. */
export default function MessageComposer({ draft, renderAccessory }) {
  const { control, changeText, mutation } = draft;
  const text = useWatch({ control, name: 'text' });
  const maxHeight = useWindowDimensions().height * MAX_INPUT_HEIGHT_RATIO;
  // TextInput's maxLength counts UTF-16 code units and silently cuts pasted text.
  const characterCount = countCharacters(text.trim());
  const remainingCount = MAX_MESSAGE_LENGTH - characterCount;
  const isTooLong = remainingCount < 0;
  const errorMessage = isTooLong
    ? `Too long by ${formatCount(-remainingCount, 'character')}`
    : mutation.errorMessage;

  function insertText(insertedText) {
    changeText(`${text.trimEnd()} ${insertedText}`.trimStart());
  }

  return (
    <Field hint={getLengthHint(remainingCount)} errorMessage={characterCount > 0 && errorMessage}>
      <View style={styles.row}>
        {renderAccessory?.({ insertText })}
        <View style={styles.field}>
          <TextField
            label="Message"
            isLabelHidden
            placeholder="Write a message"
            multiline
            value={text}
            onChangeText={changeText}
            style={[styles.input, { maxHeight }]}
          />
        </View>
        <SendButton mutation={mutation} isDisabled={characterCount === 0 || isTooLong} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  field: { flex: 1 },
  input: { minHeight: CONTROL_HEIGHT },
  sendButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});
