import { StyleSheet, Text } from 'react-native';

import { isHttpsUrl } from '../../../../domain/articles';
import { useServices } from '../../../../src/context/ServicesContext';
import { useColors } from '../../../../src/hooks/useColors';
import { useFeedback } from '../../../../src/hooks/useFeedback';

/**
 * A link inside a paragraph, or plain text unless url is https. React Native's own Text inherits
 * the paragraph's font.
 */
export default function ArticleLink({ url, children }) {
  const { links } = useServices();
  const { showToast } = useFeedback();
  const color = useColors().primaryText;

  if (!isHttpsUrl(url)) {
    return <Text>{children}</Text>;
  }

  function openLink() {
    links.openUrl(url).catch(() => showToast('We could not open that link.', { isError: true }));
  }

  return (
    <Text role="link" onPress={openLink} style={[styles.link, { color }]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
