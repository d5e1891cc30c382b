import type { Tokens } from '../../src/platform/services';

export class FakeTokenStore {
  tokens: Tokens | null = null;

  async read() {
    return this.tokens;
  }

  async write(tokens: Tokens) {
    this.tokens = tokens;
  }

  async clear() {
    this.tokens = null;
  }
}
