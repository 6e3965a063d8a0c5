import 'reflect-metadata';
import type { LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { API_MARK_HEADER } from '@tolotra/shared';
import compression from 'compression';
import type { RequestHandler } from 'express';
import type { Surroundings } from '../config/settings.module.ts';
import type { ConnectedDatabase } from '../database/connected-database.ts';
import { isDatabaseOutage } from '../database/outage.ts';
import { ApiErrorFilter, MAX_BODY_BYTES } from '../http/api-error.filter.ts';
import { InputPipe } from '../http/input.pipe.ts';
import { serveOpenApiPage } from './open-api-page.ts';
import { RootModule } from './root.module.ts';
import { securityHeaders } from './security-headers.ts';
import { webBuild } from './web-build.ts';

/** Longer than a reverse proxy keeps an idle connection, so that it never reuses a closing one. */
const KEEP_ALIVE_MS = 125_000;

const markReply: RequestHandler = (_request, response, next) => {
  // Phones are shared, and an HTTP cache would keep a user's replies after they sign out.
  response.setHeader(API_MARK_HEADER, '1').setHeader('Cache-Control', 'private, no-store');
  next();
};

export async function createApp(
  surroundings: Surroundings,
  database: ConnectedDatabase,
  logger: LoggerService,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    RootModule.of(surroundings, database),
    { logger, bodyParser: false, abortOnError: false },
  );
  app.set('trust proxy', surroundings.settings.trustProxy);
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_MS;
  app.use(securityHeaders(surroundings.settings.local));
  app.use('/api/v1', markReply);
  app.use('/api', compression());
  app.useBodyParser('json', { limit: MAX_BODY_BYTES });
  app.use(webBuild());
  app.setGlobalPrefix('api/v1');
  app.useGlobalPipes(new InputPipe());
  app.useGlobalFilters(new ApiErrorFilter(isDatabaseOutage));
  serveOpenApiPage(app);
  return app;
}
