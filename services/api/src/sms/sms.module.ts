import { Module } from '@nestjs/common';
import { Printer } from '../config/printer.ts';
import { Settings } from '../config/settings.ts';
import { KannelSmsSender } from './kannel.sender.ts';
import { LocalSmsSender } from './local.sender.ts';
import { SmsSender } from './sms-sender.ts';

@Module({
  providers: [
    {
      provide: SmsSender,
      inject: [Settings, Printer],
      // Production does not start without KANNEL_URL.
      useFactory: ({ kannelUrl }: Settings, printer: Printer): SmsSender =>
        kannelUrl ? new KannelSmsSender(kannelUrl) : new LocalSmsSender(printer),
    },
  ],
  exports: [SmsSender],
})
export class SmsModule {}
