import { SERVER_URL } from "../../constants/environment";

/** Makes a path on the server, such as `/media/…`, absolute. Other addresses pass through. */
export function serverUrl(pathOrUrl: string): string {
  return pathOrUrl.startsWith("/") ? SERVER_URL + pathOrUrl : pathOrUrl;
}
