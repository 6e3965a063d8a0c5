import { Module } from '@nestjs/common';
import { AccountsController } from './accounts.controller.ts';
import { Accounts } from './accounts.service.ts';

@Module({ controllers: [AccountsController], providers: [Accounts] })
export class AccountsModule {}
