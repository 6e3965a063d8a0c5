import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Patch } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiOperation, ApiTags } from '@nestjs/swagger';
import type { Account } from '@tolotra/shared';
import {
  accountChangesSchema,
  accountSchema,
  type AccountChanges,
} from '@tolotra/shared/schemas/account';
import { SignedIn, type Caller } from '../http/signed-in.decorator.ts';
import { Accounts } from './accounts.service.ts';

@ApiTags('Account')
@Controller('account')
export class AccountsController {
  constructor(private readonly accounts: Accounts) {}

  @Get()
  @ApiOperation({ summary: 'Reads the account' })
  @ApiOkResponse({ standardSchema: accountSchema })
  read(@SignedIn() { userId }: Caller): Promise<Account> {
    return this.accounts.read(userId);
  }

  @Patch()
  @ApiOperation({ summary: 'Changes the language, or marks the tutorial as done' })
  @ApiOkResponse({ standardSchema: accountSchema })
  change(
    @SignedIn() { userId }: Caller,
    @Body({ schema: accountChangesSchema }) changes: AccountChanges,
  ): Promise<Account> {
    return this.accounts.change(userId, changes);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Deletes the account' })
  @ApiNoContentResponse({ description: 'Every phone is signed out, and the number is free again.' })
  delete(@SignedIn() { userId }: Caller): Promise<void> {
    return this.accounts.delete(userId);
  }
}
