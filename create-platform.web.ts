export { createBrowserPlatform as createPlatform } from './src/infrastructure/browser/browser-platform';
