import { expect, test } from 'vitest';
import { readInvitation, readServerAddress } from '@/api/serverAddress';

const inRelease = (text: string) => readServerAddress(text, { allowHttp: false });

test.each([
  [' Inventory.Example.org ', 'https://inventory.example.org'],
  ['HTTPS://inventory.example.org:443/sign-in', 'https://inventory.example.org'],
  ['inventory.example.org:8443/', 'https://inventory.example.org:8443'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('%j is read as %s', (typed, url) => expect(inRelease(typed)).toEqual({ url }));

test.each([
  'http://inventory.example.org',
  'http://192.168.1.20:3000',
  'http://localhost.example.org',
  'http://127.0.0.1.example.org',
])('a release refuses %s, which a development build takes', (typed) => {
  expect(inRelease(typed)).toEqual({ problem: 'insecure' });
  expect(readServerAddress(typed, { allowHttp: true })).toEqual({ url: typed });
});

test.each(['', 'two words', 'ftp://example.org', 'marie@example.fr', 'https://'])(
  '%j is no address',
  (typed) => expect(inRelease(typed)).toEqual({ problem: 'malformed' }),
);

test('a link pasted with its message gives the code and the server', () => {
  expect(readInvitation('Voici : https://inventory.example.org/invitation#code=ABCD-2345.\nMerci')).toEqual({
    code: 'ABCD-2345',
    server: 'https://inventory.example.org',
  });
  expect(readInvitation(' abcd 2345 ')).toEqual({ code: 'abcd 2345' });
});
