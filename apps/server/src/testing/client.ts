import { pathOf, type Route, type RouteAnswer, type RouteInput } from "@nightlife/contract";

export type Call = <R extends Route>(
  route: R,
  input?: RouteInput<R>,
  headers?: Record<string, string>,
) => Promise<RouteAnswer<R>>;

/** Calls the contract's routes over HTTP. A refusal throws, with its `status`, `code` and `field`. */
export function clientOf(url: string, token?: string): Call {
  return async (route, { params, query = {}, body } = {}, headers = {}) => {
    const sendsBody = body !== undefined || !["GET", "DELETE"].includes(route.method);
    const response = await fetch(`${url}${pathOf(route, params)}?${new URLSearchParams(query)}`, {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(sendsBody && { "content-type": "application/json" }),
        ...headers,
      },
      body: sendsBody ? JSON.stringify(body ?? {}) : undefined,
    });
    const answer = await response.json();
    if (response.ok) return answer;
    const { code, message, field } = answer.error;
    throw Object.assign(new Error(`${route.method} ${route.path}: ${code}: ${message}`), {
      status: response.status,
      code,
      field,
    });
  };
}
