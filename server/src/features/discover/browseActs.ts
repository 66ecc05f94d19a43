import { ACT_CATEGORIES, actMatcher, type ActSearch } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { actsNear } from './actsNear';
import { fillPage } from './fillPage';

/** Each tile costs one profile read, in each of the seven categories. */
const ACTS_PER_CAROUSEL = 4;

/** The best rated of each category that has anyone nearby. */
export const browseActs: Handler<'discover', 'browse'> = async (call, area) => {
  const nearby = await actsNear(call, await requireRole(call, 'member'), area);
  const carousels = await Promise.all(
    ACT_CATEGORIES.map(async (category) => {
      const search: ActSearch = { ...area, category, sort: 'rating' };
      const all = nearby.filter(actMatcher(search));
      const { acts } = await fillPage(call, all, search, ACTS_PER_CAROUSEL);
      return { category, total: all.length, acts };
    }),
  );
  return carousels.filter(({ acts }) => acts.length > 0);
};
