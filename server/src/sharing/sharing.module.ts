import { Module } from '@nestjs/common';
import { RateLimitModule } from '../rate-limit/rate-limit.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { InviteService } from './invite.service.js';
import { MembershipService } from './membership.service.js';
import { SharingController } from './sharing.controller.js';

@Module({
  imports: [RateLimitModule, RealtimeModule],
  controllers: [SharingController],
  providers: [InviteService, MembershipService],
})
export class SharingModule {}
