import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

export function serveOpenApiPage(app: INestApplication): void {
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
