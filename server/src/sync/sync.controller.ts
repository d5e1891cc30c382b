import { Body, Controller, Get, Header, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CallerId } from '../auth/auth.decorators.js';
import { ApiErrors } from '../http/api-error.js';
import { type PullQuery, pullQuerySchema, pullResponseSchema } from './pull.schemas.js';
import { PullService } from './pull.service.js';
import { type PushRequest, pushRequestSchema, pushResponseSchema } from './push.schemas.js';
import { PushService } from './push.service.js';

@Controller('sync')
export class SyncController {
  constructor(
    private readonly pushService: PushService,
    private readonly pullService: PullService,
  ) {}

  @Post('push')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: pushResponseSchema })
  @ApiErrors('invalid_request', 'unauthorized', 'payload_too_large')
  pushChanges(
    @CallerId() callerId: string,
    @Body({ schema: pushRequestSchema }) body: PushRequest,
  ) {
    return this.pushService.pushChanges(callerId, body.changes);
  }

  @Get('pull')
  @Header('Content-Type', 'application/json')
  @ApiOkResponse({ standardSchema: pullResponseSchema })
  @ApiErrors('invalid_request', 'unauthorized')
  pullChanges(@CallerId() callerId: string, @Query({ schema: pullQuerySchema }) query: PullQuery) {
    return this.pullService.pullChanges(callerId, query.since);
  }
}
