import type { Platform } from './src/domain/ports/platform';
import { createPhonePlatform } from './src/infrastructure/phone/phone-platform';
import { createVideoEngine } from './src/services/engine/video-engine';

export function createPlatform(): Platform {
  return createPhonePlatform(createVideoEngine);
}
