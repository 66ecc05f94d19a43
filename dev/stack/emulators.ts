import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import template from '../../firebase.dev.json';
import { fromRoot } from '../../scripts/root';
import { LOOPBACK, PROJECT_ID, type Addresses, type ServiceName } from '../addresses';
import { startChild, type Child } from './child';

export interface EmulatorOptions {
  addresses: Addresses;
  /** Without it, only Auth and Firestore start. */
  functionsDirectory?: string;
  /** Where data is kept between runs. */
  dataDirectory?: string;
  onLine?(line: string): void;
}

export function listenHost(addresses: Addresses): string {
  return addresses.host === LOOPBACK ? LOOPBACK : '0.0.0.0';
}

/** The CLI takes ports only from a config file, and that file must be at the root. */
function writeConfig({ addresses, functionsDirectory }: EmulatorOptions): string {
  const at = (service: ServiceName, host = LOOPBACK): object => ({
    host,
    port: addresses.port(service),
  });
  const shared = listenHost(addresses);
  const emulators = {
    ...template.emulators,
    auth: at('auth', shared),
    firestore: { ...at('firestore'), websocketPort: addresses.port('websocket') },
    functions: at('functions', shared),
    hub: at('hub'),
    logging: at('logging'),
    eventarc: at('eventarc'),
    tasks: at('tasks'),
  };
  const functions = functionsDirectory && { ...template.functions, source: functionsDirectory };
  const file = fromRoot(`.firebase.${addresses.port('app')}.json`);
  writeFileSync(file, JSON.stringify({ ...template, functions, emulators }));
  return file;
}

/** A fresh message-of-the-day stamp keeps the CLI from asking Google for one. */
function writeCliHome(addresses: Addresses): string {
  const home = fromRoot('.local', `cli-${addresses.port('app')}`);
  mkdirSync(`${home}/configstore`, { recursive: true });
  writeFileSync(
    `${home}/configstore/firebase-tools.json`,
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return home;
}

export function startEmulators(options: EmulatorOptions): Child {
  const { addresses, functionsDirectory, dataDirectory, onLine } = options;
  const config = writeConfig(options);
  const home = writeCliHome(addresses);
  const only = functionsDirectory ? 'auth,firestore,functions' : 'auth,firestore';
  if (dataDirectory) mkdirSync(dataDirectory, { recursive: true });
  const keep = dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : [];
  const child = startChild(
    'firebase',
    ['emulators:start', '--project', PROJECT_ID, '--config', config, '--only', only, ...keep],
    {
      cwd: fromRoot(),
      env: {
        XDG_CONFIG_HOME: home,
        // The CLI finds "its" emulators through a temporary file, which stacks must not share.
        TMPDIR: home,
        NO_UPDATE_NOTIFIER: '1',
        METADATA_SERVER_DETECTION: 'none',
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FOOTLIGHT_PORT: String(addresses.port('app')),
        FOOTLIGHT_HOST: addresses.host,
      },
      readyWhen: /All emulators ready/,
      // The CLI detaches Java, and leaves it running if the CLI itself crashes.
      detachesWhen: /Firestore Emulator logging to/,
      onLine,
    },
  );
  const removeConfig = (): void => rmSync(config, { force: true });
  child.exited.then(removeConfig, removeConfig);
  return child;
}
