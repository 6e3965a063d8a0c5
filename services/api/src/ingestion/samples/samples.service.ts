import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../../config/clock.ts';
import { Settings } from '../../config/settings.ts';
import { SqlDatabase } from '../../database/sql-database.ts';
import { OfferImporter } from '../offer-importer.ts';
import { changeSource, declareSource } from '../sources.store.ts';
import { SAMPLE_SOURCE, sampleOffers } from './sample-offers.ts';

/** The samples are the offers of one source, which is active only while the server runs with them. */
@Injectable()
export class SamplesService implements OnModuleInit {
  constructor(
    private readonly settings: Settings,
    private readonly database: SqlDatabase,
    private readonly clock: Clock,
  ) {}

  async onModuleInit(): Promise<void> {
    if (this.settings.samples) await this.load();
    await changeSource(this.database, SAMPLE_SOURCE.id, { active: this.settings.samples });
  }

  private async load(): Promise<void> {
    await declareSource(this.database, SAMPLE_SOURCE);
    const entries = sampleOffers(this.clock.now()).map((fields) => ({ place: 'sample', fields }));
    await new OfferImporter(this.database, this.clock).run(entries);
  }
}
