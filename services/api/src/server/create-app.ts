import 'reflect-metadata';
import type { LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { API_MARK_HEADER } from '@tolotra/shared';
import compression from 'compression';
import type { RequestHandler } from 'express';
import type { Surroundings } from '../config/settings.module.ts';
import type { ConnectedDatabase } from '../database/connected-database.ts';
import { isDatabaseOutage } from '../database/outage.ts';
import { ApiErrorFilter, MAX_BODY_BYTES } from '../http/api-error.filter.ts';
import { InputPipe } from '../http/input.pipe.ts';
import { RootModule } from './root.module.ts';
import { webBuild } from './web-build.ts';

const markReply: RequestHandler = (_request, response, next) => {
  response.setHeader(API_MARK_HEADER, '1').setHeader('Cache-Control', 'private, no-cache');
  next();
};

function serveOpenApiPage(app: NestExpressApplication): void {
  const outline = new DocumentBuilder()
    .setTitle('Tolotra API')
    .setVersion('1')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup('api/docs', app, () => SwaggerModule.createDocument(app, outline), {
    customSiteTitle: 'Tolotra API',
    // The default is a badge fetched from swagger.io.
    swaggerOptions: { validatorUrl: null },
  });
}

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
