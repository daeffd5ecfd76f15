import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from './app';
import { startTestServer } from './testing/server';

test('answers its health check, and an unknown route with a failure body', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await server.addSchool();
  expect((await server.call(null, 'GET /health')).statusCode).toBe(204);
  expect((await server.call(null, 'GET /nothing')).json()).toEqual({ code: 'not_found', message: 'No such route' });
  expect(() => buildApp(server.context).get('/open', () => 'open')).toThrow('does not say who may call it');
});
