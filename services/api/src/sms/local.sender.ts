import type { Printer } from '../config/printer.ts';
import type { Sms, SmsOutcome, SmsSender } from './sms-sender.ts';

/** Sends nothing: the local server prints each message instead. */
export class LocalSmsSender implements SmsSender {
  constructor(private readonly printer: Printer) {}

  send({ to, text }: Sms): Promise<SmsOutcome> {
    this.printer.printLine(`SMS to ${to}: ${text}`);
    return Promise.resolve('accepted');
  }
}
