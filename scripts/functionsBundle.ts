import type { BuildOptions } from 'esbuild';
import { mkdirSync, writeFileSync } from 'node:fs';
import server from '../server/package.json';
import { fromRoot } from './root';

const EXTERNAL = ['firebase-admin', 'firebase-functions'] as const;

/** Deployment uploads no sibling workspace, so everything but Firebase goes into one file. */
export function prepareFunctionsBundle(entry: string, outputDirectory: string): BuildOptions {
  const dependencies = Object.fromEntries(
    EXTERNAL.map((name) => [name, server.dependencies[name]]),
  );
  const manifest = { name: 'footlight-functions', private: true, main: 'index.js', dependencies };
  mkdirSync(fromRoot(outputDirectory), { recursive: true });
  writeFileSync(fromRoot(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  return {
    absWorkingDir: fromRoot(),
    entryPoints: [entry],
    outfile: fromRoot(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: [...EXTERNAL],
  };
}
