import { once } from "node:events";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { expect, test } from "vitest";
import { startDemo } from "../../cli/startDemo";
import { freshDatabaseUrl } from "../../testing/testServer";

test("closing answers the request under way, and then doesn't wait for its connection", async () => {
  const { app, port, close } = await startDemo({
    port: 0,
    data: "memory",
    empty: true,
    env: { DATABASE_URL: await freshDatabaseUrl() },
  });
  const socket = connect(port, "127.0.0.1");
  socket.write(
    "POST /auth/sign-out HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\nContent-Length: 2\r\n\r\n{",
  );
  await once(app.server, "request");

  const closed = close();
  await expect.poll(() => app.server.listening).toBe(false);
  socket.write("}");
  expect(await text(socket)).toMatch(/^HTTP\/1.1 200/);
  await closed;
});
