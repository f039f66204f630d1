import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { closeSupportSheet } from './closeSupportSheet';
import { useStepBack } from './useStepBack';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/** Support while its region picker is open, when it intercepts the back action. */
function SupportScreen() {
  useStepBack(true, () => {});
  return null;
}

test.each([
  [['Tabs', 'Support']],
  [['Tabs', 'CheckIn', 'Support']],
  [['Tabs', 'CheckIn']],
  [['Tabs']],
])('from %j, the check-in opens directly above the tabs', async routeNames => {
  const navigation = createNavigationContainerRef<{ CheckIn: undefined }>();
  const initialState = { routes: routeNames.map(name => ({ name })) };
  render(
    <NavigationContainer ref={navigation} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={EmptyScreen} />
        <Stack.Screen name="CheckIn" component={EmptyScreen} />
        <Stack.Screen name="Support" component={SupportScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

  await act(async () => {
    closeSupportSheet({ getState: navigation.getRootState, dispatch: navigation.dispatch });
    navigation.navigate('CheckIn');
  });

  expect(navigation.getRootState().routes.map(route => route.name)).toEqual(['Tabs', 'CheckIn']);
});
