import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createHttpClient, download } from './httpClient';

async function startServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return `http://127.0.0.1:${server.address().port}`;
}

test('does not follow a redirect to another origin', async () => {
  const handleOtherOrigin = vi.fn((_request, response) => response.end());
  const otherUrl = await startServer(handleOtherOrigin);
  const url = await startServer((_request, response) =>
    response.writeHead(307, { Location: otherUrl }).end(),
  );

  await expect(download({}, url)).rejects.toMatchObject({ code: 'page-unrecognized' });
  expect(handleOtherOrigin).not.toHaveBeenCalled();
});

test('rejects a plain HTTP base URL that is not loopback', () => {
  expect(() => createHttpClient({}, 'http://school.invalid/')).toThrow('must use HTTPS');
});

test('omits the query string from error messages', async () => {
  const url = await startServer((_request, response) => response.writeHead(500).end());

  await expect(download({}, `${url}/?api_key=secret`)).rejects.toMatchObject({
    message: '127.0.0.1 returned HTTP 500',
  });
});

test('returns two cookies that were joined in one Set-Cookie header', async () => {
  const url = await startServer((request, response) =>
    response
      .writeHead(200, { 'Set-Cookie': 'a=1; Path=/,b=2; Path=/' })
      .end(request.headers.cookie),
  );
  const sendRequest = createHttpClient({}, url);
  await sendRequest('/');

  expect(String((await sendRequest('/')).body)).toBe('a=1; b=2');
});
