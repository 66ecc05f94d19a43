import type { MediaStore } from '@footlight/client/src/ports';
import { stack } from './stack';

export const localMediaStore = {
  url: async (key: string) => `${stack.url('standIns')}/media/${key}`,
} as MediaStore;
