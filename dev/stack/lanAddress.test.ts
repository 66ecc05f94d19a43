import { expect, test } from 'vitest';
import { addressesFrom, LOOPBACK } from '../addresses';
import { devSettings } from '../functions/settings';
import { listenHost } from './emulators';
import { findLanAddress } from './lanAddress';

// From a range reserved for documentation. Nothing here opens a connection.
const LAN_ADDRESS = '192.0.2.10';
const createIpv4 = (address) => ({ address, family: 'IPv4', internal: address === LOOPBACK });

test('the LAN address is not a loopback, virtual, link-local or IPv6 address', () => {
  const interfaces = {
    lo: [createIpv4(LOOPBACK)],
    docker0: [createIpv4('172.17.0.1')],
    utun3: [createIpv4('10.8.0.2')],
    en5: [createIpv4('169.254.10.20')],
    en0: [{ address: 'fe80::1', family: 'IPv6', internal: false }, createIpv4(LAN_ADDRESS)],
  };
  expect(findLanAddress(interfaces)).toBe(LAN_ADDRESS);
});

test('a computer that is on no network has no LAN address', () => {
  expect(findLanAddress({ lo: [createIpv4(LOOPBACK)] })).toBeUndefined();
});

test('servers listen beyond loopback only with a LAN address', () => {
  expect(listenHost(addressesFrom(7400))).toBe(LOOPBACK);
  expect(listenHost(addressesFrom(7400, LAN_ADDRESS))).toBe('0.0.0.0');
});

test('with a LAN address, checkout may return to a phone and to this computer', () => {
  expect(devSettings(addressesFrom(7400, LAN_ADDRESS)).appUrls).toEqual(
    expect.arrayContaining([
      `exp://${LAN_ADDRESS}:7400/`,
      `http://${LAN_ADDRESS}:7400/`,
      `http://${LOOPBACK}:7400/`,
    ]),
  );
});
