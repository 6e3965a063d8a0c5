import { Injectable, Logger } from '@nestjs/common';
import { progressAfterFailure, type PushPlan } from './push-plan.ts';
import { PushSender } from './push-sender.ts';
import { alertText, summaryText, type PushText } from './push-texts.ts';
import type { Outcome, Recipient } from './recipients.service.ts';

const SEND_TIMEOUT_MS = 10_000;

@Injectable()
export class PushDelivery {
  private readonly logger = new Logger(PushDelivery.name);

  constructor(private readonly sender: PushSender) {}

  /** Sends a plan's pushes in order, and stops at the first that none of the user's phones takes. */
  async deliver(
    recipient: Recipient,
    plan: PushPlan,
    offerTitles: Map<string, string>,
  ): Promise<Outcome> {
    const { language, tokens, state } = recipient;
    const texts = plan.alerts.map(({ id, score }) =>
      alertText(language, offerTitles.get(id) ?? '', score),
    );
    if (plan.summaryCount > 0) texts.push(summaryText(language, plan.summaryCount));

    for (const [pushesSent, text] of texts.entries()) {
      const accepted = await Promise.all((tokens ?? []).map((token) => this.send(token, text)));
      if (!accepted.includes(true)) {
        return { recipient, progress: progressAfterFailure(state, plan, pushesSent) };
      }
    }
    return { recipient, progress: plan.done };
  }

  private async send(token: string, { title, body }: PushText): Promise<boolean> {
    let timer: NodeJS.Timeout | undefined;
    try {
      await new Promise((resolve, reject) => {
        timer = setTimeout(() => reject(new Error('No answer in time')), SEND_TIMEOUT_MS);
        this.sender.send(token, title, body).then(resolve, reject);
      });
      return true;
    } catch (error) {
      this.logger.warn(`A push was not accepted: ${String(error).replaceAll(token, '[token]')}`);
      return false;
    } finally {
      clearTimeout(timer);
    }
  }
}
