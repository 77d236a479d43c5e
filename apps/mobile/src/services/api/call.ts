import { IDEMPOTENCY_HEADER, pathOf, type Route, type RouteAnswer, type RouteInput } from "@nightlife/contract";
import type { AxiosRequestConfig } from "axios";
import { CallError } from "./CallError";
import { accessToken } from "./session";
import { transport } from "./transport";

/** Any axios request as the signed-in user, such as an upload. A 401 is retried once, after the shared refresh. */
export async function requestAsUser<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  const send = async (token: string) =>
    (await transport.request<Answer>({ ...config, headers: { ...config.headers, authorization: `Bearer ${token}` } }))
      .data;

  const token = await accessToken();
  try {
    return await send(token);
  } catch (error) {
    if (CallError.from(error).status !== 401) throw error;
    return send(await accessToken(token));
  }
}

type CallOptions = { idempotencyKey?: string; signal?: AbortSignal };

/** A route's input and then `Options`; the input may be left out where the route needs none. */
export type RouteArguments<R extends Route, Options> =
  object extends RouteInput<R> ? [input?: RouteInput<R>, options?: Options] : [input: RouteInput<R>, options?: Options];

export type LooseInput = { params?: Record<string, unknown>; query?: Record<string, unknown>; body?: unknown };

export function call<R extends Route>(route: R, ...rest: RouteArguments<R, CallOptions>): Promise<RouteAnswer<R>>;
export async function call(route: Route, input: unknown = {}, { idempotencyKey, signal }: CallOptions = {}) {
  const { params, query, body } = input as LooseInput;
  const config: AxiosRequestConfig = {
    method: route.method,
    url: pathOf(route, params),
    params: query,
    data: body ?? (route.method === "GET" || route.method === "DELETE" ? undefined : {}),
    headers: idempotencyKey ? { [IDEMPOTENCY_HEADER]: idempotencyKey } : {},
    signal,
  };
  return route.access === "public" ? (await transport.request(config)).data : requestAsUser(config);
}
