import { errorBody, SERVER_TIME_HEADER } from "@nightlife/contract";
import { create, isAxiosError, isCancel, type AxiosResponse } from "axios";
import { SERVER_URL } from "../../constants/environment";
import { CALL_TIMEOUT_MS } from "../../constants/timing";
import { currentLanguage } from "../i18n/language";
import { CallError } from "./CallError";
import { probeServer, setOnline } from "./connectivity";
import { noteServerTime } from "./serverClock";

/** Reaches the server with no token, and fails with a CallError. */
export const transport = create({ baseURL: SERVER_URL, timeout: CALL_TIMEOUT_MS });

function noteAnswer(response: AxiosResponse) {
  const time: unknown = response.headers[SERVER_TIME_HEADER];
  if (typeof time === "string") noteServerTime(time);
  setOnline(true);
  return response;
}

function explain(error: unknown): never {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  const body = errorBody.safeParse(error.response?.data);
  if (error.response && body.success) throw CallError.fromBody(body.data, noteAnswer(error.response).status);

  // No answer, or one from something in between, such as a proxy.
  void probeServer();
  const timedOut = error.code === "ECONNABORTED" || error.code === "ETIMEDOUT";
  throw CallError.local(timedOut ? "timeout" : "unreachable", error.response?.status);
}

transport.interceptors.request.use((request) => {
  request.headers.set("accept-language", currentLanguage());
  return request;
});
transport.interceptors.response.use(noteAnswer, explain);
