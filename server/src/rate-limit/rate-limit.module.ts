import { Module } from '@nestjs/common';
import { TokenModule } from '../auth/token.module.js';
import { RateLimitService } from './rate-limit.service.js';

@Module({ imports: [TokenModule], providers: [RateLimitService], exports: [RateLimitService] })
export class RateLimitModule {}
