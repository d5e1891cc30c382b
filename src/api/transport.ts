import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';

import type { Services } from '../platform/services';
import { ApiError, TransportError } from './errors';
import type { paths } from './schema.generated';

export const REQUEST_TIMEOUT_MS = 15_000;

const errorBodySchema = z.object({
  statusCode: z.number(),
  errorCode: z.string(),
  listId: z.string().optional(),
});

type RequestOptions = { signal: AbortSignal; headers: Record<string, string> };

interface RawResponse<Body = unknown> {
  response: Response;
  data?: Body;
  error?: unknown;
}

/** The compiler checks the input of `bodySchema` against the generated type that `send` returns. */
export interface ApiRequest<Schema extends z.ZodType> {
  successStatus: number;
  bodySchema: Schema;
  send(client: Client<paths>, options: RequestOptions): Promise<RawResponse<z.input<Schema>>>;
}

/** Sends requests with a timeout, and accepts only responses that are the API's own. */
export class Transport {
  private readonly client: Client<paths>;
  private readonly abortCallbacks = new Set<(error: TransportError) => void>();
  private isSuspended = false;

  constructor(services: Pick<Services, 'apiUrl' | 'fetch'>) {
    this.client = createClient<paths>({
      baseUrl: services.apiUrl,
      fetch: (request) => services.fetch(request),
    });
  }

  /** Resolves to the parsed body. Rejects with an `ApiError` or a `TransportError`. */
  async send<Schema extends z.ZodType>(
    request: ApiRequest<Schema>,
    accessToken?: string,
  ): Promise<z.output<Schema>> {
    if (this.isSuspended) {
      throw new TransportError('network');
    }
    const headers: Record<string, string> = accessToken
      ? { Authorization: `Bearer ${accessToken}` }
      : {};
    const response = await this.runWithTimeout((signal) =>
      request.send(this.client, { signal, headers }),
    );
    return parseResponse(request, response);
  }

  /** Fails the requests in flight now instead of at their timeout. */
  abortRequests(): void {
    for (const abort of this.abortCallbacks) {
      abort(new TransportError('network'));
    }
  }

  /** Fails the requests in flight, and every later one until `resume`. */
  suspend(): void {
    this.isSuspended = true;
    this.abortRequests();
  }

  resume(): void {
    this.isSuspended = false;
  }

  /** `send` also reads the body, so the timeout covers a response that stalls halfway. */
  private runWithTimeout(
    send: (signal: AbortSignal) => Promise<RawResponse>,
  ): Promise<RawResponse> {
    return new Promise((resolve, reject) => {
      const controller = new AbortController();
      const release = () => {
        clearTimeout(timer);
        this.abortCallbacks.delete(abort);
      };
      const abort = (error: TransportError) => {
        release();
        reject(error);
        controller.abort();
      };
      const timer = setTimeout(() => abort(new TransportError('timeout')), REQUEST_TIMEOUT_MS);
      this.abortCallbacks.add(abort);
      send(controller.signal)
        .finally(release)
        .then(resolve, (cause: Error) => {
          const reason = cause.name === 'SyntaxError' ? 'invalidResponse' : 'network';
          reject(new TransportError(reason, { cause }));
        });
    });
  }
}

/** A proxy or captive portal can answer with any status, so the status alone is never trusted. */
function parseResponse<Schema extends z.ZodType>(
  { successStatus, bodySchema }: ApiRequest<Schema>,
  { response, data, error }: RawResponse,
): z.output<Schema> {
  if (response.status === successStatus) {
    const body = bodySchema.safeParse(data);
    if (!body.success) {
      throw new TransportError('invalidResponse', { cause: body.error });
    }
    return body.data;
  }
  const errorBody = errorBodySchema.safeParse(error).data;
  if (errorBody?.statusCode !== response.status) {
    throw new TransportError('invalidResponse');
  }
  throw new ApiError(errorBody.statusCode, errorBody.errorCode, errorBody.listId);
}
