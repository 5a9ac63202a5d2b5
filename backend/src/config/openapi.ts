import { STATUS_CODES } from 'node:http';
import {
  extendZodWithOpenApi,
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import {
  errorResponseSchema,
  HTTP_STATUS_BY_ERROR_CODE,
  identifierSchema,
  type ErrorCode,
} from '@doorlight/protocol';
import { z, type ZodType } from 'zod';
import { version } from '../../package.json';
import { OPERATIONS, type Operation } from './operations';

const COMMON_ERRORS: ErrorCode[] = ['invalid_request', 'too_large', 'rate_limited', 'unavailable'];

function describeJson(schema: ZodType): ZodContentObject {
  return { 'application/json': { schema } };
}

function describeResponses(operation: Operation): Record<string, ResponseConfig> {
  const responses: Record<string, ResponseConfig> = {};
  for (const [status, schema] of Object.entries(operation.responses)) {
    const description = STATUS_CODES[status] ?? status;
    responses[status] = schema ? { description, content: describeJson(schema) } : { description };
  }

  const errorCodes = [...COMMON_ERRORS, ...(operation.errors ?? [])];
  if (operation.token) errorCodes.push('unauthorized');
  for (const status of new Set(errorCodes.map(code => HTTP_STATUS_BY_ERROR_CODE[code]))) {
    const codes = errorCodes.filter(code => HTTP_STATUS_BY_ERROR_CODE[code] === status);
    const codeSchema = z.enum(codes as [ErrorCode, ...ErrorCode[]]);
    responses[status] = {
      description: codes.join(', '),
      content: describeJson(errorResponseSchema.extend({ code: codeSchema })),
    };
  }
  return responses;
}

function describeRoute(operation: Operation): RouteConfig {
  const { operationId, method, path, summary, token, body } = operation;
  const parameterNames = path.match(/(?<=\{)\w+/g) ?? [];
  return {
    operationId,
    method,
    path,
    summary,
    security: token ? [{ [token]: [] }] : [],
    request: {
      params: z.object(Object.fromEntries(parameterNames.map(name => [name, identifierSchema]))),
      body: body && { required: !body.safeParse({}).success, content: describeJson(body) },
    },
    responses: describeResponses(operation),
  };
}

export function createOpenApiDocument(): object {
  extendZodWithOpenApi(z);
  const registry = new OpenAPIRegistry();
  for (const token of ['ownerToken', 'channelToken']) {
    registry.registerComponent('securitySchemes', token, { type: 'http', scheme: 'bearer' });
  }
  for (const operation of OPERATIONS) registry.registerPath(describeRoute(operation));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Doorlight relay', version },
  });
}
