// Writes the list that Settings shows, from the packages that are installed for the app.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import client from '../client/package.json';
import domain from '../domain/package.json';
import { fromRoot } from './root';

function describe(name: string): { name: string; licence: string; copyright: string } {
  const folder = ['client', 'domain', '.']
    .map((workspace) => fromRoot(workspace, 'node_modules', name))
    .find(existsSync);
  if (!folder) throw new Error(`${name} isn't installed. Run npm ci first.`);
  const read = (file: string): string => readFileSync(`${folder}/${file}`, 'utf8');
  const { license } = JSON.parse(read('package.json')) as { license: string };
  const texts = readdirSync(folder)
    .filter((file) => /^licen[cs]e/i.test(file))
    .map(read);
  const copyright = /^\s*Copyright (\(c\)|©|\d).*/m.exec(texts.join('\n'))?.[0] ?? '';
  return { name, licence: license, copyright: copyright.replace(/ [<(](http|\S+@).*/, '').trim() };
}

// The app ships a subset of this font, which a script makes at install time.
const ICON_FONT_PACKAGE = '@mdi/font';

const dependencyNames = Object.keys({ ...client.dependencies, ...domain.dependencies });
const names = [ICON_FONT_PACKAGE, ...dependencyNames].filter((name) => name !== domain.name);

writeFileSync(
  fromRoot('client/src/screens/account/legal/licences.json'),
  `${JSON.stringify(names.sort().map(describe), null, 2)}\n`,
);
