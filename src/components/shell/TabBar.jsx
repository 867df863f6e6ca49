import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE, RADIUS, TAB_BAR_SIZE } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useColors } from '../../hooks/useColors';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** state and navigation come from React Navigation's tabBar option. */
export default function TabBar({ state, navigation, iconsByRouteName }) {
  const { haptics } = useServices();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  function openTab(route) {
    haptics.playSelection();
    navigation.navigate(route.name, route.params);
  }

  if (isKeyboardVisible) {
    return null;
  }
  const barStyle = {
    bottom: Math.max(insets.bottom, TAB_BAR_SIZE.margin),
    backgroundColor: colors.card,
    borderColor: colors.divider,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = iconsByRouteName[route.name];
        const tone = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
            <Text variant="caption" isBold tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: TAB_BAR_SIZE.margin,
    right: TAB_BAR_SIZE.margin,
    height: TAB_BAR_SIZE.height,
    flexDirection: 'row',
    borderRadius: RADIUS.tabBar,
    borderWidth: 1,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.tabBar,
  },
});
