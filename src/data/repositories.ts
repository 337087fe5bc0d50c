import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { DEFAULT_PREFERENCES } from '../domain/job';
import type { Repositories, Repository } from '../domain/ports/repositories';
import { jobSchema, preferencesSchema, sourceSchema } from './schemas';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet'
>;

/** Stored with every record. A change that version 1 records cannot satisfy needs a tested migration. */
const FORMAT_VERSION = 1;
const PREFERENCES_KEY = 'burnish/preferences';

/** Each record has its own key, so that a damaged or concurrent write affects no other record. */
export function createRepositories(storage: KeyValueStorage): Repositories {
  const preferencesCodec = createCodec(preferencesSchema);
  return {
    jobs: createRepository(storage, 'burnish/jobs/', jobSchema),
    sources: createRepository(storage, 'burnish/sources/', sourceSchema),
    preferences: {
      get: async () => preferencesCodec.decode(await storage.getItem(PREFERENCES_KEY)) ?? DEFAULT_PREFERENCES,
      save: (preferences) => storage.setItem(PREFERENCES_KEY, preferencesCodec.encode(preferences)),
    },
  };
}

function createRepository<Item extends { id: string }>(
  storage: KeyValueStorage,
  keyPrefix: string,
  schema: z.ZodType<Item>,
): Repository<Item> {
  const codec = createCodec(schema);
  return {
    get: async (id) => codec.decode(await storage.getItem(keyPrefix + id)),
    async getAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const entries = await storage.multiGet(keys);
      return entries.map(([, json]) => codec.decode(json)).filter((item) => item !== null);
    },
    has: async (id) => (await storage.getItem(keyPrefix + id)) !== null,
    save: async (item) => storage.setItem(keyPrefix + item.id, codec.encode(item)),
    remove: (id) => storage.removeItem(keyPrefix + id),
  };
}

function createCodec<Data>(schema: z.ZodType<Data>) {
  const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: schema });
  return {
    // Validating on write makes a record that could not be read back fail now, not vanish at the next launch.
    encode: (data: Data) => JSON.stringify(envelopeSchema.parse({ version: FORMAT_VERSION, data })),
    decode(json: string | null): Data | null {
      if (json === null) return null;
      try {
        return envelopeSchema.parse(JSON.parse(json)).data;
      } catch {
        return null;
      }
    },
  };
}
