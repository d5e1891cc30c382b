import { Controller, Get, Param, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Response } from 'express';
import { PublicRoute } from '../auth/auth.decorators.js';
import { CONFIRMATION_CODE_LENGTH, INVITE_CODE_LENGTH, parseCode } from '../domain/codes.js';
import { renderEmailLinkPage, renderInvalidLinkPage, renderInvitePage } from './render-page.js';

/** The pages never look a code up, so they reveal nothing about it and change nothing. */
@ApiExcludeController()
@Controller()
export class PagesController {
  @Get('invite/:code')
  @PublicRoute()
  sendInvitePage(@Param('code') code: string, @Res() response: Response): void {
    sendCodePage(response, parseCode(code, INVITE_CODE_LENGTH), renderInvitePage);
  }

  @Get('link-email/:code')
  @PublicRoute()
  sendEmailLinkPage(@Param('code') code: string, @Res() response: Response): void {
    sendCodePage(response, parseCode(code, CONFIRMATION_CODE_LENGTH), renderEmailLinkPage);
  }
}

function sendCodePage(
  response: Response,
  code: string | null,
  renderPage: (code: string) => string,
): void {
  if (code === null) response.status(404).send(renderInvalidLinkPage());
  else response.send(renderPage(code));
}
