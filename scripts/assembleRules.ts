import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fromRoot } from './root';

function parts(folder: string): string[] {
  return readdirSync(fromRoot(folder))
    .sort()
    .map((name) => readFileSync(fromRoot(folder, name), 'utf8'));
}

/** Joins each feature's rules and indexes into the two files that Firebase reads. */
export function assembleRules(): void {
  update(
    fromRoot('server/firestore.rules'),
    `rules_version = '2';\n\n// Whatever is not allowed here is denied. Functions bypass these rules.\nservice cloud.firestore {\n  match /databases/{database}/documents {\n${parts('server/rules').join('\n')}  }\n}\n`,
  );
  const indexes = parts('server/indexes').flatMap((text) => JSON.parse(text) as unknown[]);
  update(
    fromRoot('server/firestore.indexes.json'),
    JSON.stringify({ indexes, fieldOverrides: [] }),
  );
}

function update(file: string, text: string): void {
  if (!existsSync(file) || readFileSync(file, 'utf8') !== text) writeFileSync(file, text);
}
