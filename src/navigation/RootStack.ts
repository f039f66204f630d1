import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootRoutes } from '../screens/routes';

export const RootStack = createNativeStackNavigator<RootRoutes>();
