import { addAct } from '../../dev/world/acts';
import { NEW_YORK } from '../../dev/world/cities';
import { addPerson } from '../../dev/world/people';
import { indexAct } from '../../server/src/features/discover/indexAct';

/** A Member in a place of their own, since tests share one database. */
export async function newTown(world) {
  const city = { ...NEW_YORK, lat: Math.random() * -50, lng: Math.random() * 340 - 170 };
  const kmOut = (km) => ({ lat: city.lat + km / 111.2, lng: city.lng });
  async function listAct(plan) {
    const act = await addAct(world, { city, ...plan });
    await indexAct(world, act.id);
    return act;
  }
  return { city, kmOut, listAct, member: await addPerson(world, { city }) };
}
