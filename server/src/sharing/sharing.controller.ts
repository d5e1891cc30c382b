import { Body, Controller, Delete, HttpCode, Ip, Param, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CallerId } from '../auth/auth.decorators.js';
import { ApiErrors } from '../http/api-error.js';
import { idSchema } from '../http/field.schemas.js';
import { InviteService } from './invite.service.js';
import { MembershipService } from './membership.service.js';
import {
  inviteResponseSchema,
  type JoinRequest,
  joinRequestSchema,
  joinResponseSchema,
} from './sharing.schemas.js';

@Controller()
export class SharingController {
  constructor(
    private readonly inviteService: InviteService,
    private readonly membershipService: MembershipService,
  ) {}

  @Post('lists/:id/invite')
  @ApiCreatedResponse({ standardSchema: inviteResponseSchema })
  @ApiErrors('invalid_request', 'unauthorized', 'forbidden')
  createInvite(@CallerId() callerId: string, @Param('id', { schema: idSchema }) listId: string) {
    return this.inviteService.createInvite(callerId, listId);
  }

  @Post('join')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: joinResponseSchema })
  @ApiErrors(
    'invalid_request',
    'unauthorized',
    'invite_code_not_found',
    'already_member',
    'list_full',
    'list_limit_reached',
    'rate_limited',
  )
  joinList(
    @CallerId() callerId: string,
    @Ip() ipAddress: string,
    @Body({ schema: joinRequestSchema }) body: JoinRequest,
  ) {
    return this.inviteService.joinList(callerId, ipAddress, body.code);
  }

  @Post('lists/:id/leave')
  @HttpCode(204)
  @ApiNoContentResponse({ description: 'The caller is not a member any more, or never was.' })
  @ApiErrors('invalid_request', 'unauthorized', 'forbidden')
  leaveList(@CallerId() callerId: string, @Param('id', { schema: idSchema }) listId: string) {
    return this.membershipService.leaveList(callerId, listId);
  }

  @Delete('lists/:id/members/:userId')
  @HttpCode(204)
  @ApiNoContentResponse({ description: 'The user is not a member any more, or never was.' })
  @ApiErrors('invalid_request', 'unauthorized', 'forbidden')
  removeMember(
    @CallerId() callerId: string,
    @Param('id', { schema: idSchema }) listId: string,
    @Param('userId', { schema: idSchema }) memberId: string,
  ) {
    return this.membershipService.removeMember(callerId, listId, memberId);
  }
}
