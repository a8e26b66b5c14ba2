import { API_ROOT, ENDPOINTS, errorBodySchema, idSchema, type Endpoint } from '@art-inventory/core';
import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { Router } from 'express';
import { z } from 'zod';
import { VERSION } from '../config/version';

const ACCESS_NOTES = { anyone: undefined, member: 'For members.', admin: 'For admins.' };

const bytes = z.string().meta({ format: 'binary' });
const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

function bodyOf({ body, pictures }: Endpoint) {
  if (!pictures) return body && { required: true, content: json(body) };
  const schema = z.object({
    [pictures.part]: pictures.max === 1 ? bytes : z.array(bytes).min(1).max(pictures.max),
    ...(body instanceof z.ZodObject && body.shape),
  });
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function routeOf(operationId: string, endpoint: Endpoint): RouteConfig {
  const { method, path, summary, access, query, response } = endpoint;
  const params = path.includes('{id}') ? z.object({ id: idSchema }) : undefined;
  return {
    operationId,
    method,
    path,
    summary,
    description: ACCESS_NOTES[access],
    security: access === 'anyone' ? [] : [{ session: [] }],
    request: { params, query, body: bodyOf(endpoint) },
    responses: {
      200: {
        description: 'Done',
        content: response === 'file' ? { '*/*': { schema: bytes } } : json(response),
      },
      default: { description: 'Refused', content: json(errorBodySchema.meta({ id: 'Refusal' })) },
    },
  };
}

function openApiDocument() {
  return new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'session',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...Object.entries(ENDPOINTS).map(([name, endpoint]) => ({
      type: 'route' as const,
      route: routeOf(name, endpoint),
    })),
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Art Inventory', version: VERSION },
    servers: [{ url: API_ROOT }],
  });
}

export function openApiRoutes(): Router {
  let document: object | undefined;
  return Router().get(`${API_ROOT}/openapi.json`, (_request, response) => {
    response.json((document ??= openApiDocument()));
  });
}
