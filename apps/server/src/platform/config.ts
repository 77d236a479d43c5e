export type Config = {
  /** The address that people reach. Without one, as in the demo, each request's own is used. */
  publicUrl: string | undefined;
  /** Signs tokens. */
  secret: string;
  /** The operator's gateway for payments, sign-in codes and push; docs/gateway.md has the protocol. */
  gateway: {
    url: string;
    secret: string;
    /** The demo's sandbox, which a phone reaches by another address than this server itself does. */
    onThisServer?: boolean;
  };
  mediaDir: string;
  /** The app's web build. */
  webDir: string;
  /** Shows sign-in codes and takes local billing. */
  demo: boolean;
  logLevel: string;
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  /** Limits on one network address. The demo has none. */
  perAddress?: { requestsPerMinute: number; codesPerHour: number };
  /** Without it there is no /metrics. */
  metricsToken?: string;
  /** Settings that belong to one feature, which reads and checks them as it starts. */
  env: Record<string, string | undefined>;
};
