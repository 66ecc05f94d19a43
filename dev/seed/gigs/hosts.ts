import { after, DAY, foldText, type City, type User } from '@footlight/domain';
import { AUSTIN, BERLIN, NEW_YORK } from '../../world/cities';
import { addPerson } from '../../world/people';
import type { World } from '../../world/world';

const NAMES: [City, string][] = [
  [
    AUSTIN,
    'Elena Marsh, Caleb Nguyen, Rosa Delgado, Owen Pruitt, Imani Brooks, Tyler Haas, Grace Lindgren, Mateo Ibarra, Hannah Voss, Darius Cole, Wendy Park',
  ],
  [
    NEW_YORK,
    'Naomi Feld, Andre Baptiste, Mei Tanaka, Joel Rosen, Carmen Ortiz, Declan Shaw, Aisha Karim, Victor Hale',
  ],
  [
    BERLIN,
    'Lena Hoffmann, Emre Yıldız, Jonas Weber, Clara Neumann, Piotr Nowak, Sophie Krüger, Malik Adeyemi, Greta Sommer',
  ],
];

export function hostId(name: string): string {
  return `host-${foldText(name).split(' ')[0]}`;
}

/** The people who have hired the sample acts. */
export function seedHosts(world: World): Promise<User[]> {
  const lastYear = world.at(after(world.now(), -365 * DAY));
  return Promise.all(
    NAMES.flatMap(([city, names]) =>
      names.split(', ').map((displayName, index) =>
        addPerson(lastYear, {
          id: hostId(displayName),
          displayName,
          city,
          verification: index % 2 ? 'none' : 'verified',
        }),
      ),
    ),
  );
}
