import { API_ROOT, ENDPOINTS, type Endpoint, type EndpointName } from '@art-inventory/core';
import type { z } from 'zod';

export interface CallOptions {
  id?: string;
  body?: object;
  query?: Record<string, string>;
  pictures?: Uint8Array[];
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

type ResponseOf<Name extends EndpointName> = (typeof ENDPOINTS)[Name]['response'];
type Answer<Name extends EndpointName> =
  ResponseOf<Name> extends 'file' ? Buffer : z.output<ResponseOf<Name>>;

function formOf(part: string, { pictures = [], body = {} }: CallOptions): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) form.append(name, String(value));
  for (const picture of pictures) form.append(part, new Blob([new Uint8Array(picture)]), 'picture.jpg');
  return form;
}

/** Calls the API by endpoint name, as the holder of a token or as nobody. */
export function clientOf(url: string, token?: string) {
  function request(name: EndpointName, options: CallOptions = {}): Promise<Response> {
    const { method, path, pictures }: Endpoint = ENDPOINTS[name];
    const query = options.query ? `?${new URLSearchParams(options.query)}` : '';
    return fetch(url + API_ROOT + path.replace('{id}', options.id ?? '') + query, {
      method: method.toUpperCase(),
      signal: options.signal,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(options.body && !pictures && { 'content-type': 'application/json' }),
        ...options.headers,
      },
      body: pictures ? formOf(pictures.part, options) : options.body && JSON.stringify(options.body),
    });
  }

  return {
    request,
    /** The answer, checked against the contract. Throws on a refusal. */
    async call<Name extends EndpointName>(name: Name, options?: CallOptions): Promise<Answer<Name>> {
      const response = await request(name, options);
      if (!response.ok) throw new Error(`${name}: ${response.status} ${await response.text()}`);
      const schema: Endpoint['response'] = ENDPOINTS[name].response;
      if (schema === 'file') return Buffer.from(await response.arrayBuffer()) as Answer<Name>;
      return schema.parse(await response.json()) as Answer<Name>;
    },
    /** The status and error of a call that must be refused. */
    async refusal(name: EndpointName, options?: CallOptions) {
      const response = await request(name, options);
      if (response.ok) throw new Error(`${name} was accepted`);
      const { error } = (await response.json()) as { error: { code: string; message: string } };
      return { status: response.status, ...error };
    },
  };
}
export type Client = ReturnType<typeof clientOf>;
