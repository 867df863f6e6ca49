import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE, SPACE, TAB_BAR_SIZE } from '../constants/layout';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { useColors } from '../hooks/useColors';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useRefreshControl } from '../hooks/useRefreshControl';
import ConnectionBanner from './shell/ConnectionBanner';
import GlowBackground from './shell/GlowBackground';
import ScreenHeader from './shell/ScreenHeader';

/**
 * The frame of every screen. It keeps content clear of the system bars, tab bar and keyboard.
 *
 * `header` replaces the standard header and must apply the top inset itself. `toolbar` stays above
 * the content and `footer` below it. `query`, the screen's main query, gives pull to refresh and the
 * offline banner's time. Set isScrollable false when the content is a list.
 */
export default function Screen({
  title,
  subtitle,
  headerAction,
  header,
  toolbar,
  footer,
  query,
  isScrollable = true,
  scrollViewRef,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const refreshControl = useRefreshControl(query);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab
    ? Math.max(insets.bottom, TAB_BAR_SIZE.margin) + TAB_BAR_SIZE.height
    : insets.bottom;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <GlowBackground />
      {/* Android draws edge to edge and does not resize the window, so it needs the padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[
            styles.frame,
            {
              paddingTop: header ? 0 : insets.top,
              paddingBottom: isKeyboardVisible ? 0 : bottomInset,
            },
          ]}
        >
          <MaxFontScaleContext value={MAX_FONT_SCALE.fixed}>
            {header ?? (
              <ScreenHeader
                title={title}
                subtitle={subtitle}
                action={headerAction}
                hasBackButton={!isTab}
              />
            )}
            <ConnectionBanner query={query} />
            {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
          </MaxFontScaleContext>
          {isScrollable ? (
            <ScrollView
              ref={scrollViewRef}
              tabIndex={0}
              refreshControl={refreshControl}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          <MaxFontScaleContext value={MAX_FONT_SCALE.fixed}>
            {footer && <View style={styles.footer}>{footer}</View>}
          </MaxFontScaleContext>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, gap: SPACE.sm },
  toolbar: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
