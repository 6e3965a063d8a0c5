import { Module } from '@nestjs/common';
import type { DynamicModule } from '@nestjs/common';
import { ConfigModule, registerAs } from '@nestjs/config';
import { Clock } from './clock.ts';
import { Printer } from './printer.ts';
import { Settings } from './settings.ts';

export interface Surroundings {
  settings: Settings;
  clock: Clock;
  printer: Printer;
}

@Module({})
export class SettingsModule {
  static of({ settings, clock, printer }: Surroundings): DynamicModule {
    const registered = registerAs('settings', () => settings);
    return {
      module: SettingsModule,
      global: true,
      imports: [ConfigModule.forFeature(registered)],
      providers: [
        { provide: Settings, useExisting: registered.KEY },
        { provide: Clock, useValue: clock },
        { provide: Printer, useValue: printer },
      ],
      exports: [Settings, Clock, Printer],
    };
  }
}
