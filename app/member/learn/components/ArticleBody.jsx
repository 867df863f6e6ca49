import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import ArticleLink from './ArticleLink';
import Text from '../../../../src/components/Text';
import { FONT_SIZE, RADIUS, SPACE } from '../../../../src/constants/layout';
import { useColors } from '../../../../src/hooks/useColors';

const LINE_HEIGHT = 26;
const MAJOR_HEADING_TYPES = ['heading1', 'heading2'];

// Without the code rules, text that is indented inside an SQL statement stays ordinary text.
const MARKDOWN_PARSER = MarkdownIt({ html: false }).disable(['code', 'fence', 'backticks']);

function renderTextGroup(node, children, [parentNode]) {
  if (parentNode.type.startsWith('heading')) {
    const variant = MAJOR_HEADING_TYPES.includes(parentNode.type) ? 'heading' : 'subheading';
    return (
      <Text key={node.key} variant={variant} role="heading" style={styles.heading}>
        {children}
      </Text>
    );
  }
  return (
    <Text key={node.key} style={styles.paragraph}>
      {children}
    </Text>
  );
}

const RENDER_RULES = {
  textgroup: renderTextGroup,
  softbreak: (node) => <Text key={node.key}> </Text>,
  image: () => null,
  link: (node, children) => (
    <ArticleLink key={node.key} url={node.attributes.href}>
      {children}
    </ArticleLink>
  ),
  // A link around an image. The library's own rule would open any URL.
  blocklink: (node, children) => <View key={node.key}>{children}</View>,
};

/** Each entry replaces the library's style of that name, so an empty one removes it. */
function buildMarkdownStyles(colors) {
  const listMarker = {
    minWidth: SPACE.xxl,
    paddingHorizontal: SPACE.xs,
    color: colors.primaryText,
    fontSize: FONT_SIZE.body,
    fontWeight: '700',
    lineHeight: LINE_HEIGHT,
  };
  return {
    body: { gap: SPACE.md },
    heading1: {},
    heading2: {},
    heading3: {},
    heading4: {},
    heading5: {},
    heading6: {},
    paragraph: {},
    link: {},
    bullet_list: { gap: SPACE.sm },
    bullet_list_icon: listMarker,
    ordered_list: { gap: SPACE.sm },
    ordered_list_icon: listMarker,
    blockquote: {
      gap: SPACE.sm,
      padding: SPACE.md,
      borderRadius: RADIUS.field,
      backgroundColor: colors.selected,
    },
    hr: { height: 1, backgroundColor: colors.divider },
    table: {},
    thead: { fontWeight: '700' },
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.inputBorder },
  };
}

/** Renders markdown without raw HTML or images, and with https links only. */
export default function ArticleBody({ markdown }) {
  const colors = useColors();
  // The library parses again and remounts every node whenever a prop changes.
  const markdownStyles = useMemo(() => buildMarkdownStyles(colors), [colors]);

  return (
    <Markdown
      markdownit={MARKDOWN_PARSER}
      rules={RENDER_RULES}
      style={markdownStyles}
      mergeStyle={false}
    >
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.sm },
  paragraph: { lineHeight: LINE_HEIGHT },
});
