import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import type { SystemDelivery } from '../phone-delivery';

export const SYSTEM_DELIVERY: SystemDelivery = {
  async requestAddPermission() {
    const writeOnly = true;
    return (await requestPermissionsAsync(writeOnly)).granted;
  },
  async addToLibrary(uri) {
    await Asset.create(uri);
  },
  // Android cannot guess a MIME type from every file name.
  openShareSheet: (uri) => shareAsync(uri, { mimeType: 'video/*' }),
};
