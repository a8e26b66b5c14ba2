import { idSchema, LIMITS, Refusal, type Endpoint } from '@art-inventory/core';
import type { Request } from 'express';
import type { z } from 'zod';

const PASSWORD_RULES = {
  password_too_short: `A password has at least ${LIMITS.passwordMinLength} characters.`,
  password_too_long: `A password has at most ${LIMITS.passwordMaxBytes} bytes.`,
};

function parse(schema: z.ZodType | undefined, input: unknown, part: string): unknown {
  const result = schema?.safeParse(input);
  const issue = result?.error?.issues[0];
  if (!issue) return result?.data;
  if (issue.message === 'password_too_short' || issue.message === 'password_too_long') {
    throw new Refusal(issue.message, PASSWORD_RULES[issue.message]);
  }
  const where = issue.path.join('.').slice(0, 100) || part;
  throw new Refusal('malformed_request', `${where}: ${issue.message}`);
}

export function validateAddress(endpoint: Endpoint, { params, query }: Request) {
  const id = typeof params.id === 'string' ? parse(idSchema, params.id.toLowerCase(), 'id') : undefined;
  return { id, query: parse(endpoint.query, query, 'query') };
}

export function validateContent(endpoint: Endpoint, request: Request) {
  const pictures = Array.isArray(request.files) ? request.files.map(({ buffer }) => buffer) : [];
  if (endpoint.pictures && pictures.length === 0) {
    const { part } = endpoint.pictures;
    throw new Refusal('malformed_request', `Send a picture as the multipart/form-data file "${part}".`);
  }
  if (endpoint.body && request.body === undefined) {
    throw new Refusal('malformed_request', 'Send a JSON body, with Content-Type: application/json.');
  }
  return { pictures, body: parse(endpoint.body, request.body, 'body') };
}
