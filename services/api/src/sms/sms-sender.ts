export interface Sms {
  /** In E.164 form. */
  to: string;
  text: string;
  /** The gateway drops the message if it has not gone out by then. */
  validMinutes: number;
}

/** `refused` means that the message certainly did not go out; `unconfirmed`, that it may have. */
export type SmsOutcome = 'accepted' | 'refused' | 'unconfirmed';

export abstract class SmsSender {
  abstract send(sms: Sms): Promise<SmsOutcome>;
}
