import type { Services } from '../platform/services';

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;
/** The server closes a refused socket after opening it, so opening alone does not end the backoff. */
const STABLE_CONNECTION_MS = 10_000;

interface SocketListener {
  onOpen(): void;
  onMessage(): void;
  onClose(): void;
}

/** Keeps one WebSocket connected to the current URL, reconnecting with backoff. */
export class RealtimeSocket {
  private url: string | null = null;
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;

  constructor(
    private readonly services: Pick<Services, 'openSocket'>,
    private readonly listener: SocketListener,
  ) {}

  /** A null `url` disconnects. */
  setUrl(url: string | null): void {
    if (url !== this.url) {
      this.url = url;
      this.reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
      this.connect();
    }
  }

  private connect(): void {
    this.disconnect();
    if (this.url === null) {
      return;
    }
    this.socket = this.services.openSocket(this.url);
    this.socket.onopen = () => this.handleOpen();
    this.socket.onmessage = () => this.listener.onMessage();
    this.socket.onclose = () => this.handleClose();
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private handleOpen(): void {
    this.timer = setTimeout(() => {
      this.reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
    }, STABLE_CONNECTION_MS);
    this.listener.onOpen();
  }

  private handleClose(): void {
    this.disconnect();
    // The jitter keeps all devices from returning in the same instant after a server restart.
    const delayMs = this.reconnectDelayMs * (0.5 + Math.random() / 2);
    this.timer = setTimeout(() => this.connect(), delayMs);
    this.reconnectDelayMs = Math.min(2 * this.reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    this.listener.onClose();
  }
}
