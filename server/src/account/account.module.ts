import { Module } from '@nestjs/common';
import { TokenModule } from '../auth/token.module.js';
import { MailModule } from '../mail/mail.module.js';
import { RateLimitModule } from '../rate-limit/rate-limit.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { AccountController } from './account.controller.js';
import { EmailLinkService } from './email-link.service.js';

@Module({
  imports: [MailModule, RateLimitModule, RealtimeModule, TokenModule],
  controllers: [AccountController],
  providers: [AccountDeletionService, EmailLinkService],
})
export class AccountModule {}
