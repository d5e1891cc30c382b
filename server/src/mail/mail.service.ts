import { Inject, Injectable, Logger } from '@nestjs/common';
import nodemailer from 'nodemailer';
import { CONFIG, type Config } from '../config/config.js';
import { ApiError } from '../http/api-error.js';
import { renderConfirmationMail } from './confirmation-mail.js';

// Shorter than the app's request timeout, so that the app receives the 503.
const SMTP_TIMEOUT_MS = 10_000;

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly transport;

  constructor(@Inject(CONFIG) private readonly config: Config) {
    this.transport = nodemailer.createTransport({
      url: config.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async sendConfirmationCode(email: string, code: string): Promise<void> {
    const content = renderConfirmationMail(code, `${this.config.PUBLIC_URL}/link-email/${code}`);
    try {
      await this.transport.sendMail({
        from: this.config.MAIL_FROM,
        to: { name: '', address: email },
        ...content,
      });
    } catch (error) {
      // The error's message can quote the recipient, so only its codes are logged.
      const { code: errorCode, responseCode } = error as { code?: string; responseCode?: number };
      this.logger.error(`SMTP delivery failed: code=${errorCode} responseCode=${responseCode}`);
      throw new ApiError('mail_unavailable');
    }
  }
}
