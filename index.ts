import { registerRootComponent } from 'expo';
import { createApp } from './create-app';
import { createPlatform } from './create-platform';

registerRootComponent(createApp(createPlatform()));
