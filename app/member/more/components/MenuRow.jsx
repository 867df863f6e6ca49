import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../../src/components/ListRow';

export default function MenuRow({ routeName, ...props }) {
  const navigation = useNavigation();
  return <ListRow {...props} onPress={() => navigation.navigate(routeName)} />;
}
