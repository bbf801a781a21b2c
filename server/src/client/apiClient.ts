import {
  type Endpoint,
  type EndpointName,
  type Endpoints,
  endpoints,
  type ErrorReply,
  type ReplyOf,
  type RequestOf,
  type Tokens,
  urlOf,
} from '@b2b/domain';

export type ClientRequest<Name extends EndpointName> = RequestOf<Endpoints[Name]> & {
  file?: Uint8Array | string;
};

interface AnyRequest {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  idempotencyKey?: string;
  file?: Uint8Array | string;
}

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly reply: ErrorReply,
  ) {
    super(`${status} ${reply.code}: ${reply.message}`);
  }
}

function encodeBody({ body, file }: AnyRequest): FormData | Blob | undefined {
  if (file === undefined) {
    return body === undefined
      ? body
      : new Blob([JSON.stringify(body)], { type: 'application/json' });
  }
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) {
    if (value !== undefined)
      form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('file', new Blob([file]), 'upload');
  return form;
}

/** Calls the API as a guest or as one member, for the demo, the tests and the benchmarks. */
export class ApiClient {
  constructor(
    /** Asked at each call, so that calls can alternate between servers. */
    readonly serverUrl: () => string,
    public tokens?: Tokens,
  ) {}

  /** Resolves to the reply, or throws an ApiError. */
  async call<Name extends EndpointName>(
    name: Name,
    request?: ClientRequest<Name>,
  ): Promise<ReplyOf<Endpoints[Name]>> {
    const endpoint: Endpoint = endpoints[name];
    const given = ((request as unknown) ?? {}) as AnyRequest;
    const response = await fetch(this.serverUrl() + urlOf(endpoint, given), {
      method: endpoint.method,
      body: encodeBody(given),
      headers: {
        ...(this.tokens && { authorization: `Bearer ${this.tokens.accessToken}` }),
        ...(given.idempotencyKey && { 'idempotency-key': given.idempotencyKey }),
      },
    });
    const reply = await response.json();
    if (!response.ok) throw new ApiError(response.status, reply as ErrorReply);
    return reply as ReplyOf<Endpoints[Name]>;
  }
}
