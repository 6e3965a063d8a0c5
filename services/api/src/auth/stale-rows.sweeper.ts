import { Injectable, Logger } from '@nestjs/common';
import type { OnApplicationBootstrap, OnModuleDestroy } from '@nestjs/common';
import { Clock } from '../config/clock.ts';
import { Orm } from '../database/orm.ts';
import { DAY_MS, earlier, HOUR_MS, SIGN_IN_IDLE_LIFE_MS } from './sign-in-rules.ts';

/** Deletes what no limit reads any more. Any number of processes may do so at once. */
@Injectable()
export class StaleRowsSweeper implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(StaleRowsSweeper.name);
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly orm: Orm,
    private readonly clock: Clock,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.sweep();
    this.timer = setInterval(() => {
      this.sweep().catch((error: unknown) => this.logger.error(error));
    }, HOUR_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  async sweep(): Promise<void> {
    const now = this.clock.now();
    const beforeToday = { lte: earlier(now, DAY_MS) };
    await this.orm.smsSend.deleteMany({ where: { sentAt: beforeToday } });
    await this.orm.wrongGuess.deleteMany({ where: { guessedAt: beforeToday } });
    await this.orm.signIn.deleteMany({
      where: { lastUsedAt: { lte: earlier(now, SIGN_IN_IDLE_LIFE_MS) } },
    });
  }
}
