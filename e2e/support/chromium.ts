import { type Browser, chromium } from 'playwright-core';
import { findProgram } from '../../services/api/test/launchers/processes.ts';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'Google Chrome'];
const MAC_FOLDER = '/Applications/Google Chrome.app/Contents/MacOS';
const FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

let launched: Promise<Browser> | undefined;

export function findChromium(): string | undefined {
  const found = NAMES.map((name) => findProgram(name, [MAC_FOLDER])).find(Boolean);
  return process.env.CHROMIUM_PATH ?? found;
}

/** One browser for the whole test file. */
export function sharedChromium(): Promise<Browser> {
  return (launched ??= chromium.launch({ executablePath: findChromium(), args: FLAGS }));
}

export async function closeChromium(): Promise<void> {
  await (await launched)?.close();
  launched = undefined;
}
