import { Body, Controller, Delete, HttpCode, Ip, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CallerId } from '../auth/auth.decorators.js';
import { ApiErrors } from '../http/api-error.js';
import { AccountDeletionService } from './account-deletion.service.js';
import {
  type LinkConfirmRequest,
  linkConfirmRequestSchema,
  linkConfirmResponseSchema,
  type LinkStartRequest,
  linkStartRequestSchema,
} from './account.schemas.js';
import { EmailLinkService } from './email-link.service.js';

@Controller()
export class AccountController {
  constructor(
    private readonly emailLinkService: EmailLinkService,
    private readonly accountDeletionService: AccountDeletionService,
  ) {}

  @Post('auth/link/start')
  @HttpCode(204)
  @ApiNoContentResponse()
  @ApiErrors('invalid_request', 'unauthorized', 'rate_limited', 'mail_unavailable')
  startEmailLink(
    @CallerId() callerId: string,
    @Ip() ipAddress: string,
    @Body({ schema: linkStartRequestSchema }) body: LinkStartRequest,
  ) {
    return this.emailLinkService.startLink(callerId, ipAddress, body.email);
  }

  @Post('auth/link/confirm')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: linkConfirmResponseSchema })
  @ApiErrors(
    'invalid_request',
    'confirmation_code_wrong',
    'confirmation_code_expired',
    'unauthorized',
    'email_in_use',
    'rate_limited',
  )
  confirmEmailLink(
    @CallerId() callerId: string,
    @Ip() ipAddress: string,
    @Body({ schema: linkConfirmRequestSchema }) body: LinkConfirmRequest,
  ) {
    return this.emailLinkService.confirmLink(callerId, ipAddress, body.confirmationCode);
  }

  @Delete('account')
  @HttpCode(204)
  @ApiNoContentResponse()
  @ApiErrors('unauthorized')
  deleteAccount(@CallerId() callerId: string) {
    return this.accountDeletionService.deleteAccount(callerId);
  }
}
