export const PROJECT_ID = 'demo-footlight';
export const LOOPBACK = '127.0.0.1';

export const SERVICES = [
  'app',
  'standIns',
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'websocket',
  'eventarc',
  'tasks',
  'firestoreProxy',
] as const;
export type ServiceName = (typeof SERVICES)[number];

export interface Addresses {
  host: string;
  port(service: ServiceName): number;
  url(service: ServiceName): string;
  functionUrl(name: string): string;
}

/** One port for each service, in a row, so that one number moves them all. */
export function addressesFrom(firstPort: number, host = LOOPBACK): Addresses {
  const port = (service: ServiceName): number => firstPort + SERVICES.indexOf(service);
  const url = (service: ServiceName): string => `http://${host}:${port(service)}`;
  return {
    host,
    port,
    url,
    functionUrl: (name) => `${url('functions')}/${PROJECT_ID}/us-central1/${name}`,
  };
}

export function firstPortSetting(): number {
  const port = Number(process.env.FOOTLIGHT_PORT ?? 7400);
  if (!Number.isInteger(port) || port < 1024 || port > 65000) {
    throw new Error('FOOTLIGHT_PORT must be a whole number from 1024 to 65000.');
  }
  return port;
}
