import { NavigationContainer, type DocumentTitleOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { isEditable, isRunning } from '../../domain/job';
import { CompareScreen } from '../screens/compare/compare-screen';
import { EditorScreen } from '../screens/editor/editor-screen';
import { ExportScreen } from '../screens/export/export-screen';
import { ResultScreen } from '../screens/result/result-screen';
import { CreditsScreen } from '../screens/settings/credits-screen';
import { TrimScreen } from '../screens/trim/trim-screen';
import { navigationTheme } from '../theme/library-themes';
import { createJobRoute } from './job-route';
import { linking } from './linking';
import type { StackParams } from './routes';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackParams>();

const EditorRoute = createJobRoute(EditorScreen, isEditable);
const TrimRoute = createJobRoute(TrimScreen, isEditable);
const CompareRoute = createJobRoute(CompareScreen, (job) => !isRunning(job));
const ExportRoute = createJobRoute(ExportScreen, (job) => isRunning(job) || job.state === 'failed');
const ResultRoute = createJobRoute(ResultScreen, (job) => job.state === 'done');

const documentTitle: DocumentTitleOptions = {
  formatter: (_options, route) =>
    !route || ['Tabs', 'Home'].includes(route.name) ? 'Burnish' : `${route.name} · Burnish`,
};

export function Navigator() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={navigationTheme} linking={linking} documentTitle={documentTitle}>
      {/* A swipe back from anywhere but the edge would compete with the sliders and the picture. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, animation }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Editor" component={EditorRoute} options={{ animationTypeForReplace: 'pop' }} />
        <Stack.Screen name="Trim" component={TrimRoute} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Compare" component={CompareRoute} />
        <Stack.Screen name="Export" component={ExportRoute} />
        <Stack.Screen name="Result" component={ResultRoute} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
