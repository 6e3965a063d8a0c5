import { once } from 'node:events';
import http from 'node:http';
import type { IncomingMessage } from 'node:http';
import https from 'node:https';
import { Logger } from '@nestjs/common';
import type { Sms, SmsOutcome, SmsSender } from './sms-sender.ts';

/** Well inside the 10 seconds after which the app gives up on a request. */
const GATEWAY_TIMEOUT_MS = 6000;

const REFUSAL_HINTS: Record<number, string> = {
  400: 'it cannot use the sender or the number',
  403: 'wrong username or password in KANNEL_URL, or no route to that number',
  404: 'KANNEL_URL should end in /cgi-bin/sendsms',
  503: 'its queue is full',
};

/** Sends through the sendsms interface of a self-hosted Kannel gateway. */
export class KannelSmsSender implements SmsSender {
  private readonly logger = new Logger(KannelSmsSender.name);

  constructor(
    private readonly sendsmsUrl: string,
    private readonly timeoutMs = GATEWAY_TIMEOUT_MS,
  ) {}

  async send({ to, text, validMinutes }: Sms): Promise<SmsOutcome> {
    const url = new URL(this.sendsmsUrl);
    url.searchParams.set('to', to);
    url.searchParams.set('text', text);
    url.searchParams.set('charset', 'UTF-8');
    url.searchParams.set('validity', String(validMinutes));

    // Unlike fetch, this tells whether the request left before a failure. It needs a new
    // connection to be sure, since a kept one may already be dead.
    const request = (url.protocol === 'https:' ? https : http).get(url, {
      agent: false,
      signal: AbortSignal.timeout(this.timeoutMs),
    });
    let requestLeft = false;
    request.once('socket', (socket) =>
      socket.once(url.protocol === 'https:' ? 'secureConnect' : 'connect', () => {
        requestLeft = true;
      }),
    );

    try {
      const [response] = (await once(request, 'response')) as [IncomingMessage];
      response.destroy();
      return this.outcomeOf(response.statusCode ?? 0);
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      const reason = code === 'ABORT_ERR' ? 'timed out' : code;
      this.logger.error(`Kannel ${requestLeft ? 'did not answer' : 'is out of reach'}: ${reason}`);
      return requestLeft ? 'unconfirmed' : 'refused';
    }
  }

  private outcomeOf(status: number): SmsOutcome {
    // Kannel answers 202 both when it has passed a message on and when it has queued it.
    if (status >= 200 && status < 300) return 'accepted';
    const hint = REFUSAL_HINTS[status] ?? 'see its log';
    this.logger.error(`Kannel refused an SMS with status ${status}: ${hint}`);
    return 'refused';
  }
}
