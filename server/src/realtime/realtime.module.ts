import { Module } from '@nestjs/common';
import { TokenModule } from '../auth/token.module.js';
import { EventBus } from './event-bus.js';
import { RealtimeGateway } from './realtime.gateway.js';

@Module({ imports: [TokenModule], providers: [EventBus, RealtimeGateway], exports: [EventBus] })
export class RealtimeModule {}
