import { spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { canRun, endProcess, findProgram, freePort, waitFor } from './processes.ts';

const DEBIAN_FOLDERS = ['/usr/sbin', '/usr/lib/kannel/test'];
const PROGRAMS = ['bearerbox', 'smsbox', 'fakesmsc'];
const PASSWORD = 'gateway-password-of-the-tests';
/** How fakesmsc logs a message that reaches it. */
const DELIVERY = /Got message \d+: <(\S+) (\S+) text (.*)>$/;

export interface ReceivedSms {
  from: string;
  to: string;
  text: string;
}

export type ThrowawayKannel = Awaited<ReturnType<typeof startKannel>>;

export function hasKannel(): boolean {
  return PROGRAMS.every((name) => findProgram(name, DEBIAN_FOLDERS));
}

export function canRunKannel(): boolean {
  return canRun('Kannel (kannel and kannel-extras)', hasKannel());
}

function configuration(ports: Record<'admin' | 'box' | 'smsc' | 'sendsms', number>): string {
  return `group = core
admin-port = ${ports.admin}
admin-interface = 127.0.0.1
admin-password = ${PASSWORD}
smsbox-port = ${ports.box}
smsbox-interface = 127.0.0.1
sms-resend-freq = 1

group = smsc
smsc = fake
port = ${ports.smsc}
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${ports.sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = tolotra
password = ${PASSWORD}
`;
}

/** A real Kannel on loopback, with its fakesmsc as the phone network. */
export async function startKannel({ networkUp = true } = {}) {
  const ports = {
    admin: await freePort(),
    box: await freePort(),
    smsc: await freePort(),
    sendsms: await freePort(),
  };
  const folder = mkdtempSync(join(tmpdir(), 'tolotra-kannel-'));
  writeFileSync(join(folder, 'kannel.conf'), configuration(ports));

  const received: ReceivedSms[] = [];
  const children: ChildProcess[] = [];
  const launch = (name: string, args: string[]) => {
    const child = spawn(findProgram(name, DEBIAN_FOLDERS) ?? name, args, {
      cwd: folder,
      stdio: ['pipe', 'ignore', 'pipe'],
    });
    children.push(child);
    createInterface({ input: child.stderr }).on('line', (line) => {
      const [, from, to, text] = DELIVERY.exec(line) ?? [];
      if (from && to && text) received.push({ from, to, text });
    });
  };
  const statusShows = (what: string, pattern: RegExp) =>
    waitFor(what, async () => {
      const reply = await fetch(`http://127.0.0.1:${ports.admin}/status.txt?password=${PASSWORD}`);
      return pattern.test(await reply.text());
    });
  const connectNetwork = async () => {
    // It must be given a message of its own to send, and is told to send it no times.
    launch('fakesmsc', ['-H', '127.0.0.1', '-r', String(ports.smsc), '-m', '0', '1 2 text none']);
    await statusShows('fakesmsc to connect', /FAKE:\d+ \(online/);
  };
  const stop = async () => {
    await Promise.all(children.map((child) => endProcess(child, 'SIGKILL')));
    rmSync(folder, { recursive: true, force: true });
  };

  try {
    launch('bearerbox', ['-v', '4', 'kannel.conf']);
    await statusShows('bearerbox to start', /Status: running/);
    launch('smsbox', ['-v', '4', 'kannel.conf']);
    await statusShows('smsbox to connect', /smsbox:.*on-line/);
    if (networkUp) await connectNetwork();
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    /** The value for KANNEL_URL. */
    sendsmsUrl: `http://127.0.0.1:${ports.sendsms}/cgi-bin/sendsms?username=tolotra&password=${PASSWORD}&from=Tolotra`,
    received,
    /** Waits for a message to this number, and gives the text of the latest. */
    smsTo: (phone: string) =>
      waitFor(`an SMS to ${phone}`, () => received.findLast(({ to }) => to === phone)?.text),
    connectNetwork,
    stop,
  };
}
