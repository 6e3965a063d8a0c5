import { Injectable } from '@nestjs/common';
import type { Account } from '@tolotra/shared';
import type { AccountChanges } from '@tolotra/shared/schemas/account';
import { Clock } from '../config/clock.ts';
import { Orm } from '../database/orm.ts';
import { ApiRefusal } from '../http/api-refusal.ts';

@Injectable()
export class Accounts {
  constructor(
    private readonly orm: Orm,
    private readonly clock: Clock,
  ) {}

  async read(id: string): Promise<Account> {
    const user = await this.orm.user.findUnique({ where: { id } });
    // Another of the user's phones may have deleted the account during this request.
    if (!user?.phone) throw new ApiRefusal('unauthorized', 'This account was deleted.');
    return { id, phone: user.phone, language: user.language, tutorialDone: user.tutorialDone };
  }

  async change(id: string, changes: AccountChanges): Promise<Account> {
    await this.orm.user.updateMany({ where: { id }, data: changes });
    return this.read(id);
  }

  /** Frees the number and ends every sign-in, with its push token. The purge erases the rest. */
  async delete(id: string): Promise<void> {
    await this.orm.$transaction([
      this.orm.user.updateMany({
        where: { id },
        data: { phone: null, deletedAt: this.clock.now() },
      }),
      this.orm.signIn.deleteMany({ where: { userId: id } }),
    ]);
  }
}
