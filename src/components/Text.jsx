import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { getTextColor } from '../constants/colors';
import { FONT_SIZE, MAX_FONT_SCALE } from '../constants/layout';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { useColors } from '../hooks/useColors';

const LARGE_VARIANTS = ['title', 'heading'];
const SECONDARY_VARIANTS = ['secondary', 'caption', 'overline'];

/** variant is the name of a style below. */
export default function Text({ variant = 'body', tone, isBold, isCentered, style, ...props }) {
  const colors = useColors();
  const defaultTone = SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text';
  const color = getTextColor(colors, tone ?? defaultTone);
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    LARGE_VARIANTS.includes(variant) ? MAX_FONT_SCALE.largeVariant : MAX_FONT_SCALE.content,
  );

  return (
    <PaperText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[
        styles.text,
        styles[variant],
        isBold && styles.bold,
        isCentered && styles.centered,
        { color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  title: { fontSize: FONT_SIZE.title, lineHeight: 34, fontWeight: '800' },
  heading: { fontSize: FONT_SIZE.heading, lineHeight: 28, fontWeight: '700' },
  subheading: { fontSize: FONT_SIZE.subheading, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: FONT_SIZE.body, lineHeight: 22 },
  secondary: { fontSize: FONT_SIZE.secondary, lineHeight: 20 },
  caption: { fontSize: FONT_SIZE.caption, lineHeight: 16 },
  overline: {
    fontSize: FONT_SIZE.caption,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  bold: { fontWeight: '700' },
  centered: { textAlign: 'center' },
});
