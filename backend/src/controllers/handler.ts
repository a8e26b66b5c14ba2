import type { Readable } from 'node:stream';
import type { EndpointName, ENDPOINTS } from '@art-inventory/core';
import type { z } from 'zod';
import type { Services } from '../services';
import type { Caller } from '../services/sessions.service';

type Contract<Name extends EndpointName> = (typeof ENDPOINTS)[Name];
type Parsed<Name extends EndpointName, Part extends string> =
  Contract<Name> extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

/** A request that has passed its endpoint's access rule and schemas. */
export type Call<Name extends EndpointName> = {
  /** The path's `{id}`, in lower case. */
  id: string;
  body: Parsed<Name, 'body'>;
  query: Parsed<Name, 'query'>;
  /** At least one, for an endpoint that takes pictures. Not yet decoded. */
  pictures: [Buffer, ...Buffer[]];
  /** The client's IP address, or its subnet for IPv6. */
  address: string;
  /** Aborts when the client has gone. */
  signal: AbortSignal;
} & (Contract<Name>['access'] extends 'anyone' ? unknown : Caller);

export interface FileReply {
  body: Readable;
  size: number;
  contentType: string;
  /** Makes it a download. */
  fileName?: string;
}

/** An answer that is already serialised. */
export class JsonText {
  constructor(readonly text: string) {}
}

type Reply<Name extends EndpointName> = Contract<Name>['response'] extends 'file'
  ? FileReply
  : Parsed<Name, 'response'> | JsonText;

export type Handlers = {
  [Name in EndpointName]?: (call: Call<Name>, services: Services) => Reply<Name> | Promise<Reply<Name>>;
};

export const DONE = { ok: true } as const;
