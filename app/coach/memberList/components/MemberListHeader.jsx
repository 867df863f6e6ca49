import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Avatar from '../../../../src/components/Avatar';
import Text from '../../../../src/components/Text';
import Touchable from '../../../../src/components/Touchable';
import { RADIUS, SPACE } from '../../../../src/constants/layout';
import { DARK_THEME } from '../../../../src/constants/theme';
import { useAccount } from '../../../../src/hooks/useAccount';

function describeWorkload({ all, needingAttention }) {
  if (needingAttention === 0) {
    return 'Nobody is waiting for you today';
  }
  return `${needingAttention} of ${all} ${needingAttention === 1 ? 'needs' : 'need'} you today`;
}

/** Dark in both themes. counts is undefined until the list has loaded. */
export default function MemberListHeader({ counts }) {
  const navigation = useNavigation();
  const { displayName } = useAccount();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <ThemeProvider theme={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <LinearGradient
        colors={DARK_THEME.tokens.darkGradient}
        style={[styles.header, { paddingTop: insets.top + SPACE.lg }]}
      >
        <View style={styles.titles}>
          <Text variant="title" role="heading">
            Members
          </Text>
          <Text variant="secondary">
            {counts ? describeWorkload(counts) : 'Who needs you today'}
          </Text>
        </View>
        <Touchable
          aria-label="Your account"
          onPress={() => navigation.navigate('CoachAccount')}
          style={styles.accountButton}
        >
          <Avatar name={displayName} />
        </Touchable>
      </LinearGradient>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginBottom: SPACE.xs,
    paddingHorizontal: SPACE.xl,
    paddingBottom: SPACE.xl,
    borderBottomLeftRadius: RADIUS.tabBar,
    borderBottomRightRadius: RADIUS.tabBar,
  },
  titles: { flex: 1 },
  accountButton: { borderRadius: RADIUS.pill },
});
