// Runs the local server on the LAN, and Expo's dev server with the app pointed at it.
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { chooseLanAddress } from './lan-address.ts';

const APP_DIR = fileURLToPath(new URL('../apps/mobile/', import.meta.url));
const TOLOTRA = fileURLToPath(new URL('../services/api/bin/tolotra.js', import.meta.url));
const EXPO = createRequire(APP_DIR).resolve('expo/bin/cli');

const host = process.env.HOST || chooseLanAddress(networkInterfaces());
if (!host || host === '0.0.0.0') {
  console.error("Join the phone's Wi-Fi, or set HOST to this computer's address on it.");
  process.exit(2);
}

const server = spawn(process.execPath, [TOLOTRA, 'serve', '--local', '--samples'], {
  env: { ...process.env, HOST: host },
  stdio: ['ignore', 'pipe', 'inherit'],
});
server.stdout.pipe(process.stdout);
const children: ChildProcess[] = [server];
const stopAll = (): void => children.forEach((child) => child.kill());
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

function startExpo(url: string): void {
  console.log(`In the phone's browser, open ${url}. For Expo Go, scan the code below.`);
  const expo = spawn(process.execPath, [EXPO, 'start', '--go', ...process.argv.slice(2)], {
    cwd: APP_DIR,
    env: {
      ...process.env,
      TOLOTRA_API_URL: url,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'inherit',
  });
  children.push(expo);
  expo.on('exit', (exitCode) => {
    if (exitCode) process.exitCode = exitCode;
    stopAll();
  });
}

server.stdout.on('data', (chunk: Buffer) => {
  const url = /ready at (\S+)/.exec(chunk.toString())?.[1];
  if (url && children.length === 1) startExpo(url);
});

await once(server, 'exit');
if (server.exitCode) process.exitCode = server.exitCode;
stopAll();
