import { AreaDetailScreen } from '../../screens/areaDetail/AreaDetailScreen';
import { InsightsScreen } from '../../screens/insights/InsightsScreen';
import { RemindersScreen } from '../../screens/reminders/RemindersScreen';
import { YourWeekScreen } from '../../screens/yourWeek/YourWeekScreen';
import { RootStack } from '../RootStack';

export const patternsRoutes = (
  <>
    <RootStack.Screen name="AreaDetail" component={AreaDetailScreen} />
    <RootStack.Screen name="Insights" component={InsightsScreen} />
    <RootStack.Screen name="YourWeek" component={YourWeekScreen} />
    <RootStack.Screen name="Reminders" component={RemindersScreen} />
  </>
);
