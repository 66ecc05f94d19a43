import type { NetworkInterfaceInfo } from 'node:os';

// Container bridges, virtual machines and VPNs, which a phone on the same Wi-Fi can't reach.
const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|tap|wg|tailscale)/;

/** This computer's IPv4 address on the local network. `interfaces` is from `os.networkInterfaces`. */
export function findLanAddress(
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
    .find((address) => !address.startsWith('169.254.'));
}
