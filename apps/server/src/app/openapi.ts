import { errorSchema, operationSchema, readOpenApi, type Access, type Endpoint } from '@guestlist/domain';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';
import type { Router } from '../core/router';

const BINARY = { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } };
const AUDIENCES = {
  anyone: 'No sign-in.',
  'signed-in': 'Anyone signed in.',
  account: 'Anyone with an account.',
  administrator: 'The administrator.',
};

function jsonSchemaOf(schema: v.GenericSchema): JsonSchema {
  // Checks written as functions have no JSON Schema form, and are left out.
  const converted = toJsonSchema(schema, { target: 'draft-2020-12', typeMode: 'input', errorMode: 'ignore' });
  delete converted.$schema;
  return converted;
}

function contentOf(schema: v.GenericSchema | 'bytes' | 'file'): object {
  return typeof schema === 'string' ? BINARY : { 'application/json': { schema: jsonSchemaOf(schema) } };
}

function audienceOf(access: Access): string {
  return typeof access === 'string' ? AUDIENCES[access] : `Roles on the event: ${access.join(', ')}.`;
}

function describe({ path, summary, access, query, body, response }: Endpoint): object {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const { properties = {}, required = [] } = query ? jsonSchemaOf(query) : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  return {
    summary,
    description: audienceOf(access),
    security: access === 'anyone' ? [] : [{ bearer: [] }],
    parameters: [...inPath, ...inQuery],
    requestBody: body && { required: true, content: contentOf(body) },
    responses: {
      ...(response ? { 200: { description: 'Done', content: contentOf(response) } } : { 204: { description: 'Done' } }),
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function openApiRoute(router: Router): void {
  router.serve(readOpenApi, () => {
    const paths: Record<string, Record<string, object>> = {};
    for (const endpoint of router.endpoints) {
      (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] = describe(endpoint);
    }
    return {
      openapi: '3.1.0',
      info: { title: 'Guest List', version: '1' },
      paths,
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
        responses: { Error: { description: 'Refused or failed', content: contentOf(errorSchema) } },
        schemas: { Operation: jsonSchemaOf(operationSchema) },
      },
    };
  });
}
