import { FakeClock } from './fake-clock';
import * as accounts from './fake-server-accounts';
import { pullChanges } from './fake-server-pull';
import { pushChanges } from './fake-server-push';
import * as sharing from './fake-server-sharing';
import { FakeApiError, FakeServerState } from './fake-server-state';
import { FakeSocket } from './fake-socket';

/** The API in memory. The contract suite runs against both this and the real server. */
export class FakeServer {
  readonly url = 'http://api.test';
  readonly state: FakeServerState;
  private sockets = new Map<FakeSocket, string>();

  constructor(readonly clock = new FakeClock()) {
    this.state = new FakeServerState(clock);
  }

  fetch = async (request: Request): Promise<Response> => {
    const text = await request.text();
    try {
      const [status, body] = this.routeRequest(request, text === '' ? {} : JSON.parse(text));
      this.notifySockets();
      return body === undefined ? new Response(null, { status }) : Response.json(body, { status });
    } catch (error) {
      if (!(error instanceof FakeApiError)) {
        throw error;
      }
      return createErrorResponse(error.statusCode, error.errorCode, error.details);
    }
  };

  openSocket = (url: string) => {
    const socket = new FakeSocket(url);
    const userId = this.state.accessTokens.get(new URL(url).searchParams.get('token'));
    this.sockets.set(socket, userId);
    void Promise.resolve().then(() => {
      if (socket.readyState === 0) {
        return this.state.users.has(userId) ? socket.emitOpen() : socket.emitClose(4401);
      }
    });
    return socket;
  };

  expireAccessTokens() {
    this.state.accessTokens.clear();
  }

  /** Makes every refresh fail, as after the database was restored from an old backup. */
  revokeAllTokens() {
    this.expireAccessTokens();
    this.state.refreshTokens.clear();
  }

  getLastConfirmationCode() {
    return this.state.sentMails.at(-1).confirmationCode;
  }

  private routeRequest(request, body) {
    const { state } = this;
    const { pathname, searchParams } = new URL(request.url);
    const [, listId, memberId] = pathname.match(/^\/lists\/([^/]+)\/\w+\/?(.*)$/) ?? [];
    const accessToken = request.headers.get('Authorization')?.replace('Bearer ', '');
    const getUserId = () => accounts.authenticate(state, state.accessTokens, accessToken);

    switch (`${request.method} ${pathname}`) {
      case 'POST /auth/anonymous':
        return [201, accounts.createAccount(state)];
      case 'POST /auth/refresh':
        return [200, accounts.refreshSession(state, body)];
      case 'POST /auth/link/start':
        return [204, accounts.startEmailLink(state, getUserId(), body)];
      case 'POST /auth/link/confirm':
        return [200, accounts.confirmEmailLink(state, getUserId(), body)];
      case 'DELETE /account':
        return [204, accounts.deleteAccount(state, getUserId())];
      case 'POST /sync/push':
        return [200, pushChanges(state, getUserId(), body)];
      case 'GET /sync/pull':
        return [200, pullChanges(state, getUserId(), searchParams.get('since'))];
      case 'POST /join':
        return [200, sharing.joinList(state, getUserId(), body)];
      case `POST /lists/${listId}/invite`:
        return [201, sharing.createInvite(state, getUserId(), listId)];
      case `POST /lists/${listId}/leave`:
        return [204, sharing.leaveList(state, getUserId(), listId)];
      case `DELETE /lists/${listId}/members/${memberId}`:
        return [204, sharing.removeMember(state, getUserId(), listId, memberId)];
      default:
        throw new FakeApiError(404, 'not_found');
    }
  }

  private notifySockets() {
    const listIds = [...this.state.changedListIds];
    this.state.changedListIds.clear();
    for (const [socket, userId] of this.sockets) {
      for (const listId of listIds) {
        if (socket.readyState === 1 && this.state.getMembership(listId, userId)) {
          socket.emitMessage({ type: 'changed', listId });
        }
      }
    }
  }
}

export function createErrorResponse(statusCode: number, errorCode: string, details = {}) {
  const body = { statusCode, errorCode, message: errorCode, ...details };
  return Response.json(body, { status: statusCode });
}
