import { useFonts } from 'expo-font';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandedScreen } from './components/branded-screen';
import { Button } from './components/buttons';
import { EmptyState } from './components/empty-state';
import { Mark } from './components/mark';
import { useResource } from './hooks/use-resource';
import { useAppState, useServices } from './hooks/use-services';
import { ERROR_MESSAGES } from './text/messages';
import { fontAssets } from './theme/fonts';

/** The size of the mark on the system's splash screen, which the loading view continues. */
const SPLASH_MARK_SIZE = 106;

/** Renders its children once fonts and stored state have loaded, or else the reason why the app cannot work. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const launch = useResource({ key: [], load: () => services.initialize() });
  const supportsProcessing = useAppState((state) => state.capability.supportsProcessing);
  const hasJobs = useAppState((state) => state.jobs.length > 0);
  const [isLimitAccepted, setIsLimitAccepted] = useState(false);

  if (launch.isPending || !(areFontsLoaded || fontError)) {
    return (
      <View accessible role="progressbar" aria-label="Burnish is starting" style={styles.splash}>
        <Mark size={SPLASH_MARK_SIZE} />
      </View>
    );
  }
  if (launch.errorCode) {
    return (
      <BrandedScreen>
        <EmptyState
          icon="alert-circle-outline"
          title="Burnish couldn't start."
          detail="It needs to store videos on this device. Check that storage isn't full or blocked, then try again."
        >
          <Button label="Try again" onPress={launch.retry} />
        </EmptyState>
      </BrandedScreen>
    );
  }
  if (!supportsProcessing && !isLimitAccepted) {
    return (
      <BrandedScreen>
        <EmptyState icon="chip" {...ERROR_MESSAGES.gpuUnavailable}>
          {hasJobs && <Button label="See my videos" onPress={() => setIsLimitAccepted(true)} />}
        </EmptyState>
      </BrandedScreen>
    );
  }
  return children;
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
