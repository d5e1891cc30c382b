import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { ApiErrors } from '../http/api-error.js';
import { PublicRoute } from './auth.decorators.js';
import {
  anonymousAccountResponseSchema,
  type RefreshRequest,
  refreshRequestSchema,
  refreshResponseSchema,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';

@Controller('auth')
export class AuthController {
  constructor(private readonly authService: AuthService) {}

  @Post('anonymous')
  @PublicRoute()
  @ApiCreatedResponse({ standardSchema: anonymousAccountResponseSchema })
  @ApiErrors('rate_limited')
  createAnonymousAccount(@Ip() ipAddress: string) {
    return this.authService.createAnonymousAccount(ipAddress);
  }

  @Post('refresh')
  @PublicRoute()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: refreshResponseSchema })
  @ApiErrors('invalid_request', 'unauthorized')
  refreshAccessToken(@Body({ schema: refreshRequestSchema }) body: RefreshRequest) {
    return this.authService.refreshAccessToken(body.refreshToken);
  }
}
