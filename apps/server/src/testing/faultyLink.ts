import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";

/**
 * A proxy on loopback to a server of our own. `meddle(path, deliver)` stands in the middle: `deliver()` passes the
 * request on and gives the answer, and giving no answer drops the connection.
 */
export async function faultyLink(targetOf, meddle) {
  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    const headers = Object.entries(request.headers).filter(([name]) => /^(webhook-|content-type)/.test(name));
    const deliver = async () => {
      const answer = await fetch(targetOf() + request.url, { method: request.method, headers, body });
      return { status: answer.status, body: await answer.text() };
    };
    const answer = await meddle(request.url, deliver).catch(() => undefined);
    if (answer) response.writeHead(answer.status, { "content-type": "application/json" }).end(answer.body);
    else response.destroy();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close().closeAllConnections() };
}
