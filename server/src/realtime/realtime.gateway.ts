import { Logger, type OnModuleInit } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { type OnGatewayConnection, WebSocketGateway } from '@nestjs/websockets';
import type { IncomingMessage } from 'node:http';
import type { WebSocket } from 'ws';
import { TokenService } from '../auth/token.service.js';
import { Database } from '../db/database.js';
import { selectUserAndClock } from '../db/queries/users.js';
import { EventBus, type ServerEvent } from './event-bus.js';

const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_CODES = { unauthorized: 4401, internalError: 1011, reconnect: 1012 };

// Clients send nothing but control frames, whose payload is at most 125 bytes.
@WebSocketGateway({ path: '/ws', maxPayload: 125 })
export class RealtimeGateway implements OnGatewayConnection<WebSocket>, OnModuleInit {
  private readonly logger = new Logger(RealtimeGateway.name);
  private readonly socketsByUserId = new Map<string, Set<WebSocket>>();
  private readonly socketsAwaitingPong = new WeakSet<WebSocket>();

  constructor(
    private readonly database: Database,
    private readonly eventBus: EventBus,
    private readonly tokenService: TokenService,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.eventBus.subscribe(
      (event) => this.deliverEvent(event),
      // A client pulls whenever it connects, and so fetches what the lost events announced.
      () => this.getAllSockets().forEach((socket) => socket.close(CLOSE_CODES.reconnect)),
    );
  }

  async handleConnection(socket: WebSocket, request: IncomingMessage): Promise<void> {
    const token = new URL(request.url ?? '', 'ws://localhost').searchParams.get('token');
    const claims = token ? this.tokenService.verifyAccessToken(token) : null;
    if (!claims) return socket.close(CLOSE_CODES.unauthorized);

    // Registering before the query leaves no gap in which an event could be missed.
    this.registerSocket(socket, claims.sub, claims.exp * 1000);
    try {
      const [user] = await this.database.run(selectUserAndClock({ userId: claims.sub }));
      if (!user) socket.close(CLOSE_CODES.unauthorized);
    } catch (error) {
      this.logger.error(error);
      socket.close(CLOSE_CODES.internalError);
    }
  }

  /** Terminates each socket that did not answer the previous ping, and pings the others. */
  @Interval(HEARTBEAT_INTERVAL_MS)
  sendHeartbeats(): void {
    for (const socket of this.getAllSockets()) {
      if (this.socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        this.socketsAwaitingPong.add(socket);
        socket.ping();
      }
    }
  }

  private registerSocket(socket: WebSocket, userId: string, expiresAtMs: number): void {
    const sockets = this.socketsByUserId.get(userId) ?? new Set();
    this.socketsByUserId.set(userId, sockets.add(socket));
    const expiryTimer = setTimeout(
      () => socket.close(CLOSE_CODES.unauthorized),
      expiresAtMs - Date.now(),
    );

    socket.on('pong', () => this.socketsAwaitingPong.delete(socket));
    socket.on('close', () => {
      clearTimeout(expiryTimer);
      sockets.delete(socket);
      if (sockets.size === 0) this.socketsByUserId.delete(userId);
    });
  }

  private deliverEvent(event: ServerEvent): void {
    if (event.type === 'accountRemoved') {
      this.socketsByUserId
        .get(event.userId)
        ?.forEach((socket) => socket.close(CLOSE_CODES.unauthorized));
      return;
    }
    const message = JSON.stringify({ type: 'changed', listId: event.listId });
    for (const userId of new Set(event.userIds)) {
      this.socketsByUserId.get(userId)?.forEach((socket) => socket.send(message));
    }
  }

  private getAllSockets(): WebSocket[] {
    return [...this.socketsByUserId.values()].flatMap((sockets) => [...sockets]);
  }
}
