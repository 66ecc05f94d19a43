import {
  discoverRefusal,
  isPriceRangeReversed,
  LOOSENED_FILTERS,
  narrowingFilters,
  type ActFilterName,
  type ActSearch,
  type IndexedAct,
  type User,
} from '@footlight/domain';
import type { Call, Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { actsNear } from './actsNear';
import { fillPage } from './fillPage';

/** About five phone screens of cards. Each card costs one profile read. */
export const ACTS_PER_PAGE = 12;
const ACTS_PER_TRIAL = 3;

async function filtersInTheWay(
  call: Call,
  viewer: User,
  nearby: IndexedAct[],
  search: ActSearch,
): Promise<ActFilterName[]> {
  const trials = narrowingFilters(search).map(async (name) => {
    const looser = { ...search, ...LOOSENED_FILTERS[name] };
    const among = name === 'radius' ? await actsNear(call, viewer, looser) : nearby;
    const { acts } = await fillPage(call, among, looser, ACTS_PER_TRIAL);
    return acts.length > 0 ? [name] : [];
  });
  return (await Promise.all(trials)).flat();
}

export const searchActs: Handler<'discover', 'search'> = async (call, { after, ...search }) => {
  const viewer = await requireRole(call, 'member');
  if (isPriceRangeReversed(search)) throw discoverRefusal('priceRangeReversed');
  const nearby = await actsNear(call, viewer, search);
  const page = await fillPage(call, nearby, { ...search, after }, ACTS_PER_PAGE);
  const isEmpty = page.acts.length === 0 && !page.next;
  return { ...page, loosen: isEmpty ? await filtersInTheWay(call, viewer, nearby, search) : [] };
};
