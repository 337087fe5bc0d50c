import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { copyVideo } from '../../../test/support/media-copy';
import { probeVideo } from '../../../test/support/media-facts';
import { readFixture } from '../../../test/support/media-fixtures';
import { decodeLatin1 } from '../bitstream/bytes';
import { formatIso6709, readCaptureMetadata } from './capture-metadata';
import { findBox } from './mp4/boxes';

const SEED = 6709;
const source = readFixture('date-location-apple.mov');

describe('an export with metadata', () => {
  it('has the capture date and location', async () => {
    expect(await probeVideo((await copyVideo(readFixture('date-location.mp4'))).bytes)).toMatchObject({
      creationDate: '2021-06-15T10:30:00.000Z',
      latitude: 48.8584,
      longitude: 2.2945,
    });
  });

  it('has the location where Android reads it', async () => {
    const { bytes } = await copyVideo(source);
    expect(decodeLatin1(findBox(bytes, 'moov', 'udta', '©xyz')!)).toBe('\0\x12\x15\xc7+48.8584+002.2945/');
  });

  it('has the location and the local date where Apple reads them', async () => {
    const items = decodeLatin1(findBox((await copyVideo(source)).bytes, 'moov', 'meta', 'ilst')!);
    expect(items).toContain('+48.8584+002.2945+035.000/');
    expect(items).toContain('2021-06-15T12:30:00+0200');
  });

  it('does not name the camera', async () => {
    expect(decodeLatin1((await copyVideo(source)).bytes)).not.toContain('FixtureCam');
  });
});

describe('an export without metadata', () => {
  it('holds no location, source date or camera name in its bytes', async () => {
    const { bytes } = await copyVideo(source, { keepMetadata: false });
    expect(decodeLatin1(bytes)).not.toMatch(/48\.8584|2021-06|FixtureCam|udta|meta|loci/);
  });

  it('has the date of the export', async () => {
    vi.setSystemTime('2030-01-02T03:04:05Z');
    onTestFinished(() => void vi.useRealTimers());
    const { bytes } = await copyVideo(source, { keepMetadata: false });
    expect((await probeVideo(bytes)).creationDate).toBe('2030-01-02T03:04:05.000Z');
  });
});

describe('readCaptureMetadata', () => {
  it('reads back any formatted location', () => {
    const location = fc.record({
      latitude: fc.double({ min: -90, max: 90, noNaN: true }),
      longitude: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    const property = fc.property(location, (expected) => {
      const actual = readCaptureMetadata({ raw: { LOCATION: formatIso6709(expected) } }).location;
      expect(actual?.latitude).toBeCloseTo(expected.latitude, 4);
      expect(actual?.longitude).toBeCloseTo(expected.longitude, 4);
    });
    fc.assert(property, { seed: SEED });
  });

  it('reads a valid location or none from any loci payload', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 40, size: 'max' }), (loci) => {
      const { latitude = 0, longitude = 0 } = readCaptureMetadata({ raw: { loci } }).location ?? {};
      return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
    });
    fc.assert(property, { seed: SEED });
  });

  it('ignores the date of a camera without a clock', () => {
    expect(readCaptureMetadata({ creationTime: new Date(0) }).date).toBeUndefined();
  });
});
