import { randomUUID } from "node:crypto";

/** A browser without scripts, signed in as `who` if the console lets them. */
export async function consoleBrowser(world, who) {
  const cookies = new Map();
  async function send(path, init = {}) {
    const headers = { cookie: [...cookies.values()].join("; ") };
    const response = await fetch(world.url + path, { ...init, headers, redirect: "manual" });
    for (const line of response.headers.getSetCookie()) cookies.set(line.split("=")[0], line.split(";")[0]);
    return {
      status: response.status,
      to: response.headers.get("location"),
      text: Buffer.from(await response.arrayBuffer()).toString(),
    };
  }
  const _csrf = /name="_csrf" value="([^"]+)/.exec((await send("/console/sign-in")).text)[1];
  const post = (path, fields = {}) =>
    send(path, { method: "POST", body: new URLSearchParams({ _csrf, _key: randomUUID(), ...fields }) });
  if (who) {
    const code = /<strong>(\d+)/.exec((await post("/console/sign-in/code", { phone: who.phone })).text)[1];
    await post("/console/sign-in/verify", { phone: who.phone, code });
  }
  return { send, post };
}
