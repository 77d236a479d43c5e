import { phrase, refusals } from "@nightlife/contract";
import axios, { AxiosError } from "axios";
import { SERVER_URL } from "../constants/environment";
import { transport } from "../services/api/transport";

let handlers = [];

class Refusal {
  constructor(code, field) {
    this.status = refusals[code].status;
    this.data = { error: { code, message: phrase(refusals[code], "en"), field } };
  }
}

/** Replies for `answer`: one of the contract's refusals, and a call that never arrives. */
export const refuse = (code, field) => new Refusal(code, field);
export const NO_CONNECTION = Symbol("no connection");

/** Answers a route with a value, or a function of the request. Returns a mock that records the requests. */
export function answer(route, reply) {
  const handle = jest.fn(typeof reply === "function" ? reply : () => reply);
  const pattern = new RegExp(`^${route.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
  handlers.unshift({ method: route.method, pattern, handle });
  return handle;
}

export function forgetAnswers() {
  handlers = [];
}

async function adapter(config) {
  const path = config.url.replace(SERVER_URL, "");
  const found = handlers.find(({ method, pattern }) => method === config.method.toUpperCase() && pattern.test(path));
  const reply = found
    ? await found.handle({
        params: { ...found.pattern.exec(path).groups },
        query: config.params,
        body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
        headers: config.headers.toJSON(),
      })
    : refuse("not_found");
  if (reply === NO_CONNECTION) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

  const response = { config, headers: {}, ...(reply instanceof Refusal ? reply : { status: 200, data: reply }) };
  if (config.validateStatus(response.status)) return response;
  throw new AxiosError("Refused", AxiosError.ERR_BAD_REQUEST, config, undefined, response);
}

axios.defaults.adapter = adapter;
transport.defaults.adapter = adapter;
