import { pipeline } from 'node:stream/promises';
import { API_ROOT, ENDPOINTS, Refusal, type Endpoint, type EndpointName } from '@art-inventory/core';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import { JsonText, type FileReply } from '../controllers/handler';
import { bodyReaderFor, isHeavy } from '../middleware/body.middleware';
import type { Services } from '../services';
import { validateAddress, validateContent } from '../validators/request.validator';
import { HANDLERS } from './handlers';

/** `Handlers` ties each handler to its own endpoint's types; here they are all served alike. */
type AnyHandler = (call: object, services: Services) => unknown;

async function admit({ access }: Endpoint, request: Request, { sessions }: Services) {
  if (access === 'anyone') return undefined;
  const [, token = ''] = /^Bearer +(\S+)$/i.exec(request.get('authorization') ?? '') ?? [];
  const caller = await sessions.identify(token);
  if (access === 'admin' && caller.user.role !== 'admin') {
    throw new Refusal('forbidden', 'Only an admin may do this.');
  }
  return caller;
}

async function sendFile(response: Response, { body, size, contentType, fileName }: FileReply) {
  if (fileName) response.attachment(fileName);
  await pipeline(body, response.type(contentType).set('Content-Length', String(size)));
}

function serve(name: EndpointName, handler: AnyHandler, services: Services): RequestHandler {
  const endpoint: Endpoint = ENDPOINTS[name];
  const readBody = bodyReaderFor(endpoint);
  return async (request, response) => {
    response.set('Cache-Control', 'no-store');
    const departure = new AbortController();
    response.on('close', () => response.writableFinished || departure.abort());

    // A stranger's body is never read.
    const caller = await admit(endpoint, request, services);
    const target = validateAddress(endpoint, request);
    if (caller) await services.limits.spendQuota(name, caller.user.id);

    const answer = async () => {
      if (departure.signal.aborted) return;
      await readBody?.(request, response);
      const client = { address: ipKeyGenerator(request.ip ?? ''), signal: departure.signal };
      const reply = await handler(
        { ...caller, ...target, ...validateContent(endpoint, request), ...client },
        services,
      );
      if (endpoint.response === 'file') await sendFile(response, reply as FileReply);
      else response.type('json').send(reply instanceof JsonText ? reply.text : JSON.stringify(reply));
    };
    await (caller && isHeavy(endpoint, request) ? services.limits.inTurn(caller.user.id, answer) : answer());
  };
}

export function apiRoutes(services: Services): Router {
  const router = Router();
  for (const [name, handler] of Object.entries(HANDLERS) as [EndpointName, AnyHandler][]) {
    const { method, path } = ENDPOINTS[name];
    router[method](API_ROOT + path.replace('{id}', ':id'), serve(name, handler, services));
  }
  return router;
}
