import { ArticleScreen } from '../../screens/reading/ArticleScreen';
import { RootStack } from '../RootStack';

export const readingRoutes = <RootStack.Screen name="Article" component={ArticleScreen} />;
