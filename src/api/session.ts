import type { z } from 'zod';

import type { Tokens, TokenStore } from '../platform/services';
import { createAnonymousAccount, refreshAccessToken } from './auth-api';
import { isApiError, SessionError } from './errors';
import type { ApiRequest, Transport } from './transport';

type MergeListener = (previousUserId: string, userId: string) => void;

/** Holds the device's tokens, and sends requests with them. */
export class Session {
  private tokens: Tokens | null = null;
  private refreshPromise: Promise<Tokens> | null = null;

  constructor(
    private readonly transport: Transport,
    private readonly tokenStore: TokenStore,
    private readonly onAccountMerged: MergeListener,
  ) {}

  /** Returns null until the tokens have been read. */
  getAccessToken(): string | null {
    return this.tokens?.accessToken ?? null;
  }

  /** Resolves to null without tokens. A read error rejects, because the tokens may still exist. */
  async readTokens(): Promise<Tokens | null> {
    this.tokens ??= await this.tokenStore.read();
    return this.tokens;
  }

  /** Sends the request, and once more with a new access token when the current one is refused. */
  async send<Schema extends z.ZodType>(request: ApiRequest<Schema>): Promise<z.output<Schema>> {
    const { accessToken } = await this.requireTokens();
    try {
      return await this.transport.send(request, accessToken);
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) {
        throw error;
      }
    }
    const current = await this.requireTokens();
    const renewed = current.accessToken === accessToken ? await this.refresh() : current;
    return this.transport.send(request, renewed.accessToken);
  }

  /** Concurrent callers share one request. */
  refresh(): Promise<Tokens> {
    this.refreshPromise ??= this.requestRefresh().finally(() => {
      this.refreshPromise = null;
    });
    return this.refreshPromise;
  }

  /** Resolves to the stored tokens if the server accepts them, or else to a new account's. */
  async openAccount(): Promise<Tokens> {
    try {
      return await this.refresh();
    } catch (error) {
      if (!(error instanceof SessionError)) {
        throw error;
      }
    }
    return this.saveTokens(await createAnonymousAccount(this.transport));
  }

  /** Stores a new access token. Another `userId` means that the account was merged into that one. */
  async updateAccessToken({ userId, accessToken }: Omit<Tokens, 'refreshToken'>): Promise<Tokens> {
    const previous = await this.requireTokens();
    // Reported before the tokens are saved: after a crash in between, the next refresh repeats it.
    if (userId !== previous.userId) {
      this.onAccountMerged(previous.userId, userId);
    }
    return this.saveTokens({ ...previous, userId, accessToken });
  }

  async clearTokens(): Promise<void> {
    this.tokens = null;
    await this.tokenStore.clear();
  }

  private async requestRefresh(): Promise<Tokens> {
    const { refreshToken } = await this.requireTokens();
    try {
      return await this.updateAccessToken(await refreshAccessToken(this.transport, refreshToken));
    } catch (error) {
      throw isApiError(error, 'unauthorized') ? new SessionError('refreshRefused') : error;
    }
  }

  private async requireTokens(): Promise<Tokens> {
    const tokens = await this.readTokens();
    if (tokens === null) {
      throw new SessionError('tokensMissing');
    }
    return tokens;
  }

  private async saveTokens(tokens: Tokens): Promise<Tokens> {
    await this.tokenStore.write(tokens);
    this.tokens = tokens;
    return tokens;
  }
}
