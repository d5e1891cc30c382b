import { Module } from '@nestjs/common';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { PullService } from './pull.service.js';
import { PushService } from './push.service.js';
import { SyncController } from './sync.controller.js';

@Module({
  imports: [RealtimeModule],
  controllers: [SyncController],
  providers: [PushService, PullService],
})
export class SyncModule {}
