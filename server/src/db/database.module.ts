import { Global, Module } from '@nestjs/common';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from './database.js';

@Global()
@Module({
  providers: [
    {
      provide: Database,
      inject: [CONFIG],
      useFactory: (config: Config) => Database.connect(config.DATABASE_URL),
    },
  ],
  exports: [Database],
})
export class DatabaseModule {}
