import { parseConfig } from './config/config.js';
import { runEntryPoint } from './config/run-entry-point.js';
import { createApp } from './create-app.js';
import { createLogger } from './logging/logger.js';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const app = await createApp(config, logger);
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
  logger.info({ url: await app.getUrl() }, 'Listening');
});
