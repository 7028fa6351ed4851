import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { expect, it } from 'vitest';
import { createTeen, createUser } from '../test/factories/users';
import { connectSocket, server, setUpTestServer } from '../test/test-server';
import { moderationCommands } from './modules/moderation/moderation.commands';

const ADMIN_PATH = fileURLToPath(new URL('admin.ts', import.meta.url));

setUpTestServer({ environment: { PROCESS_ROLES: 'api' } });

function runCommandLine(...commandArguments: string[]) {
  const { DATABASE_URL, PUBLIC_URL, MEDIA_DIRECTORY, SIGNING_SECRET, SMTP_URL, MAIL_FROM } = server.context.config;
  const env = { DATABASE_URL, PUBLIC_URL, MEDIA_DIRECTORY, SIGNING_SECRET, SMTP_URL, MAIL_FROM };
  return execa('node', ['--import', 'tsx', ADMIN_PATH, ...commandArguments], { env, reject: false });
}

/** Saves the seconds that a new process takes to start. */
function runInProcess(name: string, ...commandArguments: string[]) {
  return moderationCommands.find((command) => command.name === name).run(server.context, commandArguments);
}

it('prints the usage for a missing argument', async () => {
  expect(await runCommandLine('grant-role', 'ada@example.com')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('npm run admin -- grant-role EMAIL ROLE'),
  });
});

it('grants a role', async () => {
  const user = await createUser();

  const { exitCode } = await runCommandLine('grant-role', user.email.toUpperCase(), 'admin');

  expect([exitCode, (await user.api.getMe()).role]).toEqual([0, 'admin']);
});

it('closes a socket of the running server when it revokes the sessions of a user', async () => {
  const user = await createUser();
  const socket = await connectSocket(user);

  await runCommandLine('revoke-sessions', user.email);

  await expect.poll(socket.isConnected).toBe(false);
});

it('revokes the sessions of every user', async () => {
  const user = await createUser();

  await runInProcess('revoke-all-sessions');

  await expect(user.api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('refuses a staff role for a teen', async () => {
  const { email } = await createTeen();

  await expect(runInProcess('grant-role', email, 'moderator')).rejects.toMatchObject({ code: 'age_restricted' });
});

it.each([
  ['admin', 'EMAIL=absent@example.com has no account'],
  ['owner', 'ROLE=owner is not one of'],
])('names the invalid argument of grant-role absent@example.com %s', async (role, expectedMessage) => {
  await expect(runInProcess('grant-role', 'absent@example.com', role)).rejects.toThrow(expectedMessage);
});
