import { once } from 'node:events';
import { createServer } from 'node:http';

/** A small HTTP server beside the main one, which closes when that does. Gives its port. */
export async function listenBeside(app, address, respond) {
  const server = createServer((request, response) =>
    respond(request, response).catch((err) => {
      app.log.error({ err }, 'request failed');
      response.writeHead(500).end();
    }),
  );
  await once(server.listen(address), 'listening');
  app.server.once('close', () => server.close());
  return server.address().port;
}
