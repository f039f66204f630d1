import { DayDetailScreen } from '../../screens/dayDetail/DayDetailScreen';
import { SearchScreen } from '../../screens/history/SearchScreen';
import { RootStack } from '../RootStack';

export const historyRoutes = (
  <>
    <RootStack.Screen name="DayDetail" component={DayDetailScreen} />
    <RootStack.Screen name="Search" component={SearchScreen} />
  </>
);
