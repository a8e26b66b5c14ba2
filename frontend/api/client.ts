import { API_ROOT, ENDPOINTS, type Endpoint, type EndpointName } from '@art-inventory/core';
import { create, type AxiosAdapter } from 'axios';
import type { z } from 'zod';
import type { FilePart } from '@/platform/photoShelf.types';
import { CallFailure, failureOf } from './failure';

type Spec<Name extends EndpointName> = (typeof ENDPOINTS)[Name];

export interface CallOptions<Name extends EndpointName> {
  /** Fills `{id}` in the path. */
  id?: string;
  body?: Spec<Name> extends { body: infer Schema } ? z.input<Schema> : never;
  query?: Spec<Name> extends { query: infer Schema } ? z.input<Schema> : never;
  pictures?: FilePart[];
  signal?: AbortSignal;
  timeoutMs?: number;
}

export type Answer<Name extends EndpointName> = Spec<Name>['response'] extends 'file'
  ? Uint8Array
  : z.output<Spec<Name>['response']>;

export interface Api {
  /** Throws a `CallFailure`. */
  call<Name extends EndpointName>(name: Name, options?: CallOptions<Name>): Promise<Answer<Name>>;
  /** For a download that the platform makes itself. */
  address(name: EndpointName, id?: string): Promise<{ url: string; headers: Record<string, string> }>;
}

export interface ApiSettings {
  serverUrl: string;
  token(): string | null | Promise<string | null>;
  /** The server no longer knows the session. */
  onUnauthenticated?(): void;
  adapter?: AxiosAdapter;
}

const TIMEOUT_MS = 20_000;

function multipart(part: string, pictures: FilePart[], fields: object): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  for (const picture of pictures) form.append(part, picture as Blob);
  return form;
}

export function createApi({ serverUrl, token, onUnauthenticated, adapter }: ApiSettings): Api {
  const http = create({ ...(adapter && { adapter }), transitional: { clarifyTimeoutError: true } });

  const address: Api['address'] = async (name, id = '') => {
    const { path, access } = ENDPOINTS[name];
    const bearer = access === 'anyone' ? null : await token();
    const headers: Record<string, string> = bearer ? { Authorization: `Bearer ${bearer}` } : {};
    return { url: `${serverUrl}${API_ROOT}${path.replace('{id}', encodeURIComponent(id))}`, headers };
  };

  async function send<Name extends EndpointName>(name: Name, options: CallOptions<Name>) {
    const { method, pictures, response }: Endpoint = ENDPOINTS[name];
    try {
      const { url, headers } = await address(name, options.id);
      return await http.request<unknown>({
        method,
        url,
        // Without it axios labels a phone's FormData as URL-encoded, which Android rejects.
        headers: pictures ? { ...headers, 'Content-Type': 'multipart/form-data' } : headers,
        params: options.query,
        data: pictures ? multipart(pictures.part, options.pictures ?? [], options.body ?? {}) : options.body,
        responseType: response === 'file' ? 'arraybuffer' : 'json',
        signal: options.signal,
        timeout: options.timeoutMs ?? TIMEOUT_MS,
      });
    } catch (error) {
      const failure = failureOf(error);
      if (failure.code === 'unauthenticated') onUnauthenticated?.();
      throw failure;
    }
  }

  return {
    address,
    async call<Name extends EndpointName>(name: Name, options: CallOptions<Name> = {}) {
      const { data, headers } = await send(name, options);
      const { response }: Endpoint = ENDPOINTS[name];
      // A Wi-Fi portal answers 200 with its own page, so every answer is checked.
      if (response === 'file') {
        if (String(headers['content-type']).startsWith('text/')) throw new CallFailure('unreachable');
        return new Uint8Array(data as ArrayBuffer) as Answer<Name>;
      }
      const answer = response.safeParse(data);
      if (!answer.success) throw new CallFailure('unreachable');
      return answer.data as Answer<Name>;
    },
  };
}
