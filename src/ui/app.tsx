import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../services/app/services';
import { ErrorBoundary } from './components/error-boundary';
import { ErrorToastProvider } from './components/error-toast';
import { Icon, type IconName } from './components/icon';
import { ServicesContext } from './hooks/use-services';
import { LaunchGate } from './launch-gate';
import { Navigator } from './navigation/navigator';
import { colors } from './theme';
import { paperTheme } from './theme/library-themes';

const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          <ServicesContext value={services}>
            <ErrorToastProvider>
              <LaunchGate>
                <ErrorBoundary>
                  <Navigator />
                </ErrorBoundary>
              </LaunchGate>
            </ErrorToastProvider>
          </ServicesContext>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.ground },
});
