import { expect, it } from 'vitest';
import { startTestServer } from '../../test/test-server.ts';

it('answers when the database does', async ({ onTestFinished }) => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  expect(await server.api.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  expect(await server.orm.user.count()).toBe(0);
});
