import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Card from '../../../../src/components/Card';
import IconTile from '../../../../src/components/IconTile';
import Text from '../../../../src/components/Text';

export default function MenuTile({ icon, tone, title, subtitle, routeName }) {
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate(routeName)} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <Text isBold>{title}</Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
