import { expect, screenshot, test } from "./support";

test("a newcomer signs in past a wrong code, sets up a profile and lands on the linked page", async ({
  world,
  openApp,
}) => {
  const page = await openApp(null, "me");
  await page.getByLabel("Phone number").fill("12345");
  await page.getByRole("button", { name: "Get a code" }).click();
  await expect(page.getByRole("alert")).toContainText("isn't a phone number");
  await screenshot(page, "sign-in");
  await page.getByLabel("Phone number").fill(world.freshPhone());
  await page.getByRole("button", { name: "Get a code" }).click();

  const [code] = /\d{6}/.exec(await page.getByText("Your code is").innerText());
  await page.keyboard.type(code.replace(/\d/g, (digit) => (Number(digit) + 1) % 10));
  await expect(page.getByRole("alert")).toContainText("That code isn't right");
  await screenshot(page, "code", { colorScheme: "dark", width: 360 });
  await page.keyboard.insertText(code.replace(/\d/g, (digit) => "０１２３４５６７８９"[digit]));

  await page.getByLabel("Nickname").fill("A");
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByRole("alert")).toHaveText(["Use at least 2 characters.", "Tick this box to continue."]);
  await screenshot(page, "setup");
  await page.getByLabel("Nickname").fill("Newcomer");
  await page.getByLabel("City").fill("Shanghai");
  await page.getByRole("checkbox").click();
  await page.getByRole("button", { name: "Continue" }).click();

  await expect(page.getByText("Newcomer")).toBeVisible();
  await expect(page.getByRole("tab")).toHaveText([/Home/, /Events/, /Messages/, /Me/]);
  await screenshot(page, "me");
  await page.getByRole("button", { name: "My outings" }).click();
  await expect(page).toHaveURL(/\/app\/me\/outings$/);
  await expect(page.getByRole("tab", { name: "Events" })).toBeHidden();
  await page.reload();
  await expect(page.getByLabel(/back/i)).toBeVisible();
  await screenshot(page, "pushed");
  await page.getByLabel(/back/i).click();
  await expect(page.getByText("Newcomer")).toBeVisible();
});

test("sign-in is disabled while the server can't be reached, and recovers", async ({ openApp }) => {
  const page = await openApp(null);
  const getCode = page.getByRole("button", { name: "Get a code" });
  await expect(getCode).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getCode).toBeDisabled();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await page.context().setOffline(false);
  await expect(getCode).toBeEnabled();
});

test("with the server gone the app starts signed in, and the demo clock works once it is back", async ({
  world,
  openApp,
}) => {
  const page = await openApp(await world.person("夜猫子"), "me", { locale: "zh-CN" });
  await expect(page.getByText("夜猫子")).toBeVisible();
  const beyondTheApp = (url) => !url.pathname.startsWith("/app/");
  await page.route(beyondTheApp, (route) => route.abort());
  await page.reload();
  await expect(page.getByText("离线", { exact: true })).toBeVisible();
  await expect(page.getByText("夜猫子")).toBeVisible();
  await screenshot(page, "offline", { colorScheme: "dark", width: 360 });

  await page.unroute(beyondTheApp);
  await expect(page.getByText("离线", { exact: true })).toBeHidden();
  const before = await world.now();
  await page.getByRole("button", { name: "演示时钟" }).click();
  await screenshot(page, "clock");
  await page.getByRole("button", { name: "+6 小时" }).click();
  await expect(page.getByRole("alert")).toContainText("现在是");
  expect(await world.now()).toBeGreaterThanOrEqual(before + 6 * 3_600_000);
});

test("the hosted login leads through setup to the linked page", async ({ world, openApp }) => {
  const page = await openApp(null, "settings", { locale: "zh-CN", colorScheme: "dark", width: 360 });
  const hostedLogin = page.getByRole("button", { name: "改用网页登录" });
  await expect(hostedLogin).toBeEnabled();
  await screenshot(page, "sign-in-zh");
  await hostedLogin.click();
  await page.waitForURL(/\/login\?/);
  await page.getByLabel("手机号").fill(world.freshPhone());
  await page.getByRole("button", { name: "获取验证码" }).click();
  const [code] = /\d{6}/.exec(await page.getByText("你的验证码是").innerText());
  await page.getByLabel("验证码").fill("1");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toContainText("验证码不正确");
  await screenshot(page, "hosted-zh");
  await page.getByLabel("验证码").fill(code);
  await page.getByRole("button", { name: "登录" }).click();

  await page.getByLabel("昵称").fill("夜猫子");
  await page.getByRole("checkbox").click();
  await screenshot(page, "setup-zh");
  await page.getByRole("button", { name: "继续" }).click();
  await expect(page.getByRole("button", { name: "注销账号" })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/settings$/);
});

test("the socket connects, and comes back with a new token once its old one is refused", async ({ world, openApp }) => {
  const page = await openApp(await world.person("Ana"), "../terms");
  const connections = [];
  const expired = new Set();
  await page.routeWebSocket(/socket\.io/, (app) => {
    const server = app.connectToServer();
    let token;
    app.onMessage((frame) => {
      if (frame.startsWith("40")) ({ token } = JSON.parse(frame.slice(2)));
      server.send(expired.has(token) ? frame.replace(token, "expired") : frame);
    });
    server.onMessage((frame) => {
      if (frame.startsWith("40")) connections.push({ token, app });
      app.send(frame);
    });
  });
  await page.goto("me");
  await expect.poll(() => connections.length).toBe(1);

  expired.add(connections[0].token);
  await connections[0].app.close();
  await expect.poll(() => connections.length).toBe(2);
  expect(connections[1].token).not.toBe(connections[0].token);
});
