import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { PublicRoute } from '../auth/auth.decorators.js';
import { Database } from '../db/database.js';
import { ApiError, ApiErrors } from '../http/api-error.js';

const healthResponseSchema = z.object({ status: z.literal('ok') }).meta({ id: 'HealthResponse' });

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @PublicRoute()
  @ApiOkResponse({ standardSchema: healthResponseSchema })
  @ApiErrors('database_unavailable')
  async getHealth(): Promise<z.infer<typeof healthResponseSchema>> {
    if (!(await this.database.isReachable())) throw new ApiError('database_unavailable');
    return { status: 'ok' };
  }
}
