import { api } from "@nightlife/contract";
import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from "@playwright/test";
import { createDatabase } from "../../apps/server/src/testing/postgres";
import { spawnDemo } from "../../apps/server/src/testing/spawnDemo";
import { createWorld, type World } from "../../apps/server/src/testing/world";

const PHONE_SCREEN = { width: 390, height: 844 };

type OpenApp = (
  who: { phone: string } | null,
  path?: string,
  options?: BrowserContextOptions & { width?: number },
) => Promise<Page>;

export const test = base.extend<{ openApp: OpenApp }, { world: World; emptyDemo: boolean }>({
  /** `test.use({ emptyDemo: false })` gives a file a server with the demo's own data. */
  emptyDemo: [true, { option: true, scope: "worker" }],

  world: [
    async ({ emptyDemo }, use) => {
      const clusterUrl = process.env.TEST_POSTGRES_URL;
      const databaseUrl = clusterUrl && (await createDatabase(clusterUrl));
      const { url, stop } = await spawnDemo({ empty: emptyDemo, databaseUrl });
      try {
        await use(await createWorld(url));
      } finally {
        await stop();
      }
    },
    { scope: "worker", timeout: 180_000 },
  ],

  /** Opens the app in a browser context of the person's own, signed in, or signed out for null. */
  openApp: async ({ browser, world }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async (who, path = "", { width = PHONE_SCREEN.width, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: `${world.url}/app/`,
        viewport: { ...PHONE_SCREEN, width },
        hasTouch: true,
        locale: "en-US",
        timezoneId: "Asia/Shanghai",
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (fault) => pageErrors.push(fault.error().stack ?? fault.error().message));
      if (who) {
        const { demoCode } = await world.call(api.requestCode, { body: { phone: who.phone } });
        const data = { phone: who.phone, code: demoCode, useCookie: true };
        await expect(await context.request.post(api.verifyCode.path, { data })).toBeOK();
      }
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, "errors thrown in the app").toEqual([]);
  },
});
