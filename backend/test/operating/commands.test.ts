import { expect, test } from 'vitest';
import { PASSWORD } from '../support';
import { serverForFile } from '../support/suite';
import { runProgram } from '../support/program';

const server = await serverForFile();

const run = (...args) => runProgram(args, { env: server.site.env });
const accept = (code, password) => server.nobody.call('acceptInvitation', { body: { code, password } });

test('--help lists every command', async () => {
  const { stdout } = await run('--help');
  const commands = 'serve worker invite reset-password backup restore export-data erase draft'.split(' ');
  for (const command of commands) expect(stdout).toMatch(new RegExp(`^  ${command} `, 'm'));
});

test('invite and reset-password work while the server runs, and print the code last', async () => {
  const invited = await run('invite', '--org', 'Étude Müller', '--email', ' Marie@Example.FR ', '--admin');
  const { user } = await accept(invited.lastLine, PASSWORD);
  expect(user).toMatchObject({ email: 'marie@example.fr', orgName: 'Étude Müller', role: 'admin' });

  const reset = await run('reset-password', '--email', 'MARIE@example.fr');
  await accept(reset.lastLine, 'another long password');
  await server.nobody.call('login', { body: { email: user.email, password: 'another long password' } });
});

test.each([
  [['invite', '--org', 'A', '--email', 'marie'], 'not an e-mail address'],
  [['reset-password', '--email', 'nobody@example.fr'], 'No account has the address'],
  [['restore', 'missing.zip'], 'There is no such file'],
  [['draft', '--locale', 'de', 'a.jpg'], 'Choose en or fr'],
])('%j fails with a plain message', async (args, message) => {
  const { code, stdout, stderr } = await run(...args);
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr).toContain(message);
  expect(stderr).not.toMatch(/^\s+at /m);
});
