/** Closes any detail screens and shows tabName. Track and Coach take params { segment }. */
export function openTab(navigation, tabName, params) {
  navigation.navigate('Tabs', { screen: tabName, params }, { pop: true });
}
