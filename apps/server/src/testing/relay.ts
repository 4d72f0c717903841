import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback relay to a database, which a test can silence or take down. */
export async function startRelay(databaseUrl) {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const sockets = [];
  const server = createServer((near) => {
    const far = connect(port, hostname);
    for (const socket of [near, far])
      sockets.push(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  const listen = (at) => once(server.listen(at, '127.0.0.1'), 'listening');
  function stop() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  await listen(0);
  url.host = `127.0.0.1:${server.address().port}`;
  onTestFinished(stop);
  return {
    url: url.href,
    stop,
    restart: () => listen(url.port),
    /** As after a failover: open connections hear nothing, and new ones work. */
    silence: () => sockets.forEach((socket) => socket.unpipe()),
  };
}
