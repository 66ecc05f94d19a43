// Writes a font and a glyph map with only the Material icons whose names occur in the app's source.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { fromRoot } from './root';

const SOURCE_DIRECTORY = fromRoot('client/src');
const OUTPUT_DIRECTORY = fromRoot('client/assets/icons');
const GLYPH_RULE = /\.mdi-([\w-]+)::before \{\s+content: "\\(\w+)"/g;

function readSourceText(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(`${SOURCE_DIRECTORY}/${path}`, 'utf8'))
    .join('\n');
}

function findUsedGlyphs(): Record<string, number> {
  const stringLiterals = new Set(readSourceText().match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  const css = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  const glyphMap: Record<string, number> = {};
  for (const [, name = '', hexCodePoint = ''] of css.matchAll(GLYPH_RULE)) {
    if (stringLiterals.has(name)) glyphMap[name] = parseInt(hexCodePoint, 16);
  }
  return glyphMap;
}

async function writeIconSubset(): Promise<void> {
  const glyphMap = findUsedGlyphs();
  const fullFont = readFileSync(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
  const font = await subsetFont(fullFont, String.fromCodePoint(...Object.values(glyphMap)));
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(`${OUTPUT_DIRECTORY}/glyphMap.json`, JSON.stringify(glyphMap));
  writeFileSync(`${OUTPUT_DIRECTORY}/FootlightIcons.ttf`, font);
}

void writeIconSubset();
