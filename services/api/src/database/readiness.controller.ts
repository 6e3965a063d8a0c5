import { Controller, Get } from '@nestjs/common';
import { Public } from '../http/public.decorator.ts';
import { SqlDatabase } from './sql-database.ts';

@Controller('health')
export class ReadinessController {
  constructor(private readonly database: SqlDatabase) {}

  @Get()
  @Public('Answers 200 when the database does')
  async check(): Promise<{ status: 'ok' }> {
    await this.database.query('SELECT 1');
    return { status: 'ok' };
  }
}
