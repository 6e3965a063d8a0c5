import { expect, test } from 'vitest';
import { chooseLanAddress } from './lan-address.ts';

const v4 = (address) => [{ address, family: 'IPv4' as const }];

test('takes the Wi-Fi before loopback, containers and VPNs', () => {
  const interfaces = {
    lo: v4('127.0.0.1'),
    docker0: v4('172.17.0.1'),
    'vEthernet (WSL)': v4('172.20.0.1'),
    utun3: v4('10.8.0.2'),
    wlan0: [{ address: 'fe80::1', family: 'IPv6' as const }, ...v4('192.168.1.20')],
  };
  expect(chooseLanAddress(interfaces)).toBe('192.168.1.20');
});

test('never takes a public address', () => {
  expect(chooseLanAddress({ eth0: v4('203.0.113.7'), eth1: v4('172.32.0.1') })).toBeUndefined();
});
