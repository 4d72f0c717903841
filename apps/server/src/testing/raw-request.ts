import { once } from 'node:events';
import { connect } from 'node:net';
import { onTestFinished } from 'vitest';

/** Sends a request's head alone, and waits until the server has it. */
export async function beginRequest({ app, url }, call, headers) {
  const { host, port } = new URL(url);
  const socket = connect(port, '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  const request = { socket, reply: '', closed: once(socket, 'close') };
  socket.on('data', (data) => (request.reply += data));
  const head = Object.entries({
    host,
    'content-type': 'application/json',
    ...headers,
  })
    .map(([name, value]) => `${name}: ${value}\r\n`)
    .join('');
  socket.write(`${call} HTTP/1.1\r\n${head}\r\n`);
  await once(app.server, 'request');
  return request;
}
