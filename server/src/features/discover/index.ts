import type { Feature } from '../../core/feature';
import { browseActs } from './browseActs';
import { findSimilarActs } from './findSimilarActs';
import { listSavedActs } from './listSavedActs';
import { searchActs } from './searchActs';
import { indexProfile, indexSchedule } from './triggers';

export const discover: Feature<'discover'> = {
  handlers: {
    search: searchActs,
    browse: browseActs,
    similar: findSimilarActs,
    saved: listSavedActs,
  },
  triggers: { indexProfile, indexSchedule },
};
