import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();

/** A native stack of screens, a map from route name to component. The first is the initial route. */
export default function ScreenStack({ screens, ...navigatorProps }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} {...navigatorProps}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
