import { Module } from '@nestjs/common';
import { JwtModule, type JwtModuleOptions } from '@nestjs/jwt';
import { createSecretKey } from 'node:crypto';
import { CONFIG, type Config } from '../config/config.js';
import { TokenService } from './token.service.js';

function createJwtOptions(config: Config): JwtModuleOptions {
  return {
    // A string secret would be parsed into a key again on every verification.
    secret: createSecretKey(config.JWT_SECRET, 'utf8'),
    signOptions: { algorithm: 'HS256', expiresIn: '15m' },
    verifyOptions: { algorithms: ['HS256'] },
  };
}

@Module({
  imports: [JwtModule.registerAsync({ inject: [CONFIG], useFactory: createJwtOptions })],
  providers: [TokenService],
  exports: [TokenService],
})
export class TokenModule {}
