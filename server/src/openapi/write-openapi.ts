import { NestFactory } from '@nestjs/core';
import { writeFile } from 'node:fs/promises';
import { AppModule } from '../app.module.js';
import type { Config } from '../config/config.js';
import { createOpenApiDocument } from './create-document.js';

// Preview mode instantiates no provider, so nothing reads the configuration or opens a connection.
const app = await NestFactory.create(AppModule.register({} as Config), {
  preview: true,
  logger: ['error'],
});
const document = createOpenApiDocument(app);
await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
