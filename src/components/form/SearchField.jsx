import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_SEARCH_TEXT_LENGTH } from '../../../domain/lists';
import { SPACE } from '../../constants/layout';
import IconButton from '../IconButton';
import TextField from './TextField';

const DEBOUNCE_DELAY_MS = 200;

/**
 * Holds its own text, so a keystroke re-renders nothing else, and calls onSearch with the trimmed
 * text once typing pauses. Change its `key` to empty it.
 */
export default function SearchField({ label, onSearch }) {
  const [text, setText] = useState('');
  const submitSearch = useEffectEvent(() => onSearch(text.trim()));

  useEffect(() => {
    const timeoutId = setTimeout(() => submitSearch(), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={text}
      onChangeText={setText}
      maxLength={MAX_SEARCH_TEXT_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            tone="secondaryText"
            onPress={() => setText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACE.sm },
});
