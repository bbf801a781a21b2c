import { parse } from 'node:querystring';
import { check, type Endpoint, type EndpointName, endpoints, errorCodes } from '@b2b/domain';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { type FakeRequest, type Handlers, Refusal, refuse } from './handlers';
import { fakeSubjects } from './subjects';

function routeOf(method: string, path: string) {
  for (const [name, endpoint] of Object.entries(endpoints) as [EndpointName, Endpoint][]) {
    const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
    if (match && endpoint.method === method) return { name, endpoint, params: { ...match.groups } };
  }
  throw new Error(`No endpoint is ${method} ${path}`);
}

function checked(schema: Endpoint['body'], input: unknown) {
  const result = schema && check(schema, input);
  if (result && !result.ok) refuse('invalid_input', { fields: result.problems });
  return result?.value;
}

/** Mistakes in the fake or in a test, which the app would swallow as failed requests. */
const faults: unknown[] = [];
afterEach(() => expect(faults.splice(0)).toEqual([]));

/** Answers every store made after it, holding requests and replies to the API's schemas. */
export function startFakeServer() {
  const subjects = fakeSubjects();
  const handlers: Handlers = Object.assign({}, ...Object.values(subjects).map(s => s.handlers));
  const requests: [EndpointName, unknown][] = [];
  const repliesByKey = new Map<string, { sent: string; reply: unknown }>();

  const server = {
    ...subjects,
    /** Assign to one to change what its endpoint answers. */
    handlers,
    reachable: true,
    /** The next reply of each of these is lost on the way, after its work is done. */
    losesReplyOf: new Set<EndpointName>(),
    requestsTo: <Name extends EndpointName>(name: Name) =>
      requests.filter(([to]) => to === name).map(([, request]) => request as FakeRequest<Name>),
  };

  async function answer(config: InternalAxiosRequestConfig) {
    const [path, search = ''] = config.url!.split('?');
    const { name, endpoint, params } = routeOf(config.method!.toUpperCase(), path);
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const member = subjects.accounts.accessTokens.get(token);
    if (endpoint.access !== 'guest') {
      if (!member?.active) refuse('not_signed_in');
      if (!endpoint.access.includes(member.role)) refuse('forbidden');
    }
    const fields = config.data instanceof FormData ? Object.fromEntries(config.data) : undefined;
    const idempotencyKey = config.headers['Idempotency-Key'];
    const request = {
      params,
      member,
      idempotencyKey,
      query: checked(endpoint.query, parse(search)),
      body: checked(endpoint.body, fields ?? JSON.parse(config.data ?? '{}')),
    };
    requests.push([name, request]);
    const handler = handlers[name] as ((request: unknown) => unknown) | undefined;
    if (!handler) throw new Error(`The fake has no handler for ${name}`);
    const sent = JSON.stringify([path, request.body]);
    const earlier = repliesByKey.get(idempotencyKey);
    if (earlier && earlier.sent !== sent) refuse('idempotency_key_reused');
    const reply = earlier?.reply ?? endpoint.reply.parse(await handler(request));
    if (idempotencyKey) repliesByKey.set(idempotencyKey, { sent, reply });
    return server.losesReplyOf.delete(name) ? undefined : reply;
  }

  axios.defaults.adapter = async config => {
    const respond = (status: number, data: unknown) => ({
      status,
      data: JSON.stringify(data),
      statusText: '',
      headers: {},
      config,
    });
    try {
      const reply = server.reachable ? await answer(config) : undefined;
      if (reply) return respond(200, reply);
    } catch (error) {
      if (error instanceof Refusal) {
        const { code, message, details } = error;
        const response = respond(errorCodes[code][0], { code, message, details });
        throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
      }
      faults.push(error);
    }
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
  return server;
}

export type FakeServer = ReturnType<typeof startFakeServer>;
