import type { NetworkInterfaceInfo } from 'node:os';

type Interface = Pick<NetworkInterfaceInfo, 'address' | 'family'>;

/** Adapters of containers, virtual machines and VPNs, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL_NAME = /^(docker|br-|veth|virbr|vmnet|vmware|vbox|virtualbox|bridge|u?tun|tap|wg)/i;
const PRIVATE_ADDRESS = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

/** Never a public address: a local server is not meant to face the Internet. */
export function chooseLanAddress(interfaces: NodeJS.Dict<Interface[]>): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_NAME.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ family, address }) => family === 'IPv4' && PRIVATE_ADDRESS.test(address))?.address;
}
