import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';
import { createRepositories } from './src/data/repositories';
import type { Platform } from './src/domain/ports/platform';
import type { Repositories } from './src/domain/ports/repositories';
import { createServices } from './src/services/app/services';
import { App } from './src/ui/app';

/** Wires the layers together around the adapters that an entry point hands in. */
export function createApp(
  platform: Platform,
  repositories: Repositories = createRepositories(AsyncStorage),
): ComponentType {
  const services = createServices(platform, repositories);
  return function Root() {
    return <App services={services} />;
  };
}
