export const TEST_ENVIRONMENT = {
  JWT_SECRET: 'test-secret-with-at-least-32-characters',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Tickback <no-reply@tickback.test>',
  PUBLIC_URL: 'https://tickback.test',
  RATE_LIMIT_MULTIPLIER: '1000',
};
