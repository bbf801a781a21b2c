import { type Endpoint, endpoints, errorSchema } from '@b2b/domain';
import { z } from 'zod';
import { version } from '../../package.json';
import type { Route } from './route';

type Schema = z.core.JSONSchema.BaseSchema;

function jsonSchemaOf(schema: z.ZodType, io: 'input' | 'output', $id: string): Schema {
  // The id makes a recursive schema's references relative to that schema, not to the document.
  return { ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }), $id };
}

function parametersOf({ path, query, idempotent }: Endpoint, name: string): object[] {
  const ids = [...path.matchAll(/:(\w+)/g)].map(([, id]) => ({
    name: id,
    in: 'path',
    required: true,
    schema: { type: 'string', format: 'uuid' },
  }));
  const { properties = {}, required = [] } = query ? jsonSchemaOf(query, 'input', name) : {};
  const queried = Object.entries(properties).map(([key, schema]) => ({
    name: key,
    in: 'query',
    required: required.includes(key),
    schema,
  }));
  const key = { name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } };
  return [...ids, ...queried, ...(idempotent ? [key] : [])];
}

function requestBodyOf({ body, uploadBytes }: Endpoint, name: string): object | undefined {
  const fields = body && jsonSchemaOf(body, 'input', `${name}Body`);
  if (!uploadBytes) return fields && { content: { 'application/json': { schema: fields } } };
  const file = { type: 'string', format: 'binary', maxLength: uploadBytes };
  const schema = {
    type: 'object',
    properties: { ...fields?.properties, file },
    required: ['file'],
  };
  return { content: { 'multipart/form-data': { schema } } };
}

function operationOf(name: string, endpoint: Endpoint): object {
  const { summary, access, reply } = endpoint;
  const schema = jsonSchemaOf(reply, 'output', `${name}Reply`);
  return {
    operationId: name,
    summary,
    security: access === 'guest' ? [] : [{ accessToken: access }],
    parameters: parametersOf(endpoint, name),
    requestBody: requestBodyOf(endpoint, name),
    responses: {
      200: { description: 'Success', content: { 'application/json': { schema } } },
      default: { $ref: '#/components/responses/error' },
    },
  };
}

function describeApi(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries(endpoints)) {
    const operations = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = operationOf(name, endpoint);
  }
  const schema = jsonSchemaOf(errorSchema, 'output', 'error');
  return {
    openapi: '3.1.0',
    info: { title: 'B2B Ordering', version },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: { error: { description: 'Refusal', content: { 'application/json': { schema } } } },
    },
  };
}

export const openApiRoute: Route = app => {
  let document: object | undefined;
  app.get(
    '/openapi.json',
    { config: { access: 'guest' } },
    async () => (document ??= describeApi()),
  );
};
