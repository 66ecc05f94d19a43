import { build } from 'esbuild';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { exportExpoApp } from './expo';
import { prepareFunctionsBundle } from './functionsBundle';
import { fromRoot } from './root';
import { toolingIn } from './toolingIn';

function requireClean(bundle: string, sources: string[]): void {
  if (!sources.some((source) => source.includes('domain/src')))
    throw new Error(`Couldn't read the sources of the ${bundle} bundle.`);
  const tooling = toolingIn(sources);
  if (tooling.length > 0)
    throw new Error(`The ${bundle} bundle holds tooling:\n${tooling.join('\n')}`);
  console.log(`${bundle}: ${sources.length} modules, none from dev/, test/ or bench/`);
}

function takeSourceMaps(platform: string): string[] {
  const folder = fromRoot('client/dist/_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => {
      const { sources } = JSON.parse(readFileSync(`${folder}/${name}`, 'utf8')) as {
        sources: string[];
      };
      rmSync(`${folder}/${name}`);
      return sources;
    });
}

function printInitialScriptSize(): void {
  const html = readFileSync(fromRoot('client/dist/index.html'), 'utf8');
  let byteCount = 0;
  for (const [, path = ''] of html.matchAll(/<script src="\/([^"]+)"/g)) {
    byteCount += gzipSync(readFileSync(fromRoot('client/dist', path))).length;
  }
  console.log(`web: index.html loads ${Math.round(byteCount / 1000)} kB of gzipped script`);
}

async function buildAll(): Promise<void> {
  const { metafile } = await build({
    ...prepareFunctionsBundle('server/src/index.ts', 'server/dist'),
    metafile: true,
  });
  requireClean('functions', Object.keys(metafile.inputs));

  // A store build compiles its own bytecode, and the compiler doesn't run on Arm Linux.
  // Without --clear, Metro's cache keeps the EXPO_PUBLIC_ values of an earlier build.
  exportExpoApp('client', ['--platform', 'all', '--source-maps', '--no-bytecode', '--clear']);
  for (const platform of ['web', 'ios', 'android'])
    requireClean(platform, takeSourceMaps(platform));
  printInitialScriptSize();
}

void buildAll();
