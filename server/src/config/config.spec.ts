import { describe, expect, it } from 'vitest';
import { parseConfig } from './config.js';

const environment = {
  DATABASE_URL: 'postgres://localhost/tickback',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Tickback <no-reply@tickback.test>',
  PUBLIC_URL: 'https://tickback.test/',
};

describe('parseConfig', () => {
  it.each(Object.keys(environment))('names %s when it is missing', (name) => {
    expect(() => parseConfig({ ...environment, [name]: undefined })).toThrow(`${name}:`);
  });

  it('refuses a short JWT_SECRET', () => {
    expect(() => parseConfig({ ...environment, JWT_SECRET: 'x'.repeat(31) })).toThrow(
      'JWT_SECRET: must have at least 32 characters',
    );
  });

  it('refuses a TRUST_PROXY that is not a count', () => {
    expect(() => parseConfig({ ...environment, TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY:');
  });

  it('allows no origin and trusts no proxy by default', () => {
    expect(parseConfig(environment)).toMatchObject({ CORS_ORIGINS: [], TRUST_PROXY: 0 });
  });

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ ...environment, PORT: '' }).PORT).toBe(3000);
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(parseConfig(environment).PUBLIC_URL).toBe('https://tickback.test');
  });
});
