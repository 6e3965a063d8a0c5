import { Module } from '@nestjs/common';
import type { DynamicModule } from '@nestjs/common';
import type { ConnectedDatabase } from './connected-database.ts';
import { ReadinessController } from './readiness.controller.ts';
import { Orm } from './orm.ts';
import { SqlDatabase } from './sql-database.ts';

@Module({ controllers: [ReadinessController] })
export class DatabaseModule {
  static on(database: ConnectedDatabase): DynamicModule {
    return {
      module: DatabaseModule,
      global: true,
      providers: [
        { provide: SqlDatabase, useValue: database },
        {
          provide: Orm,
          useFactory: async () =>
            new Orm({ adapter: await database.prismaAdapter(), errorFormat: 'minimal' }),
        },
      ],
      exports: [SqlDatabase, Orm],
    };
  }
}
