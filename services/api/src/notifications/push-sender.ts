import { Injectable } from '@nestjs/common';
import { Printer } from '../config/printer.ts';

export abstract class PushSender {
  /** Resolves once the push is accepted for delivery. Rejects to have it tried again later. */
  abstract send(token: string, title: string, body: string): Promise<void>;
}

/** Prints each push on one line. Nothing reaches a phone. */
@Injectable()
export class LocalPushSender implements PushSender {
  constructor(private readonly printer: Printer) {}

  send(token: string, title: string, body: string): Promise<void> {
    this.printer.printLine(`PUSH to ${token}: ${title} | ${body}`.replace(/\s+/g, ' '));
    return Promise.resolve();
  }
}
