import { WsAdapter } from '@nestjs/platform-ws';

/** Clients send no messages, so this skips the pipeline that Nest keeps in memory per socket. */
export class SendOnlyWsAdapter extends WsAdapter {
  override bindMessageHandlers(): void {}
}
