import sharp from "sharp";
import { api, expect, screenshot, test } from "./support";

test("editing a profile keeps what was typed, retries a failed upload and crops the avatar", async ({
  world,
  openApp,
}) => {
  await world.event();
  const ana = await world.person("Ana", { city: "上海" });
  const page = await openApp(ana, "me/edit");
  const button = (name) => page.getByRole("button", { name, exact: true });
  await page.getByLabel("Nickname").fill("A");
  await page.getByLabel("Bio").fill("🎉".repeat(201));
  await button("Save").click();
  await expect(page.getByRole("alert")).toHaveText(["Use at least 2 characters.", "Use at most 200 characters."]);
  await page.getByLabel("Nickname").fill(" Ana Banana ");
  await page.getByLabel("Bio").fill("House until sunrise");
  await button("Female").click();
  await button("Shanghai").click();
  await expect(page.getByLabel("City")).toHaveValue("Shanghai");
  await page.reload();
  await expect(page.getByLabel("Bio")).toHaveValue("House until sunrise");

  await page.route("**/media", (route) => route.abort(), { times: 1 });
  const wide = sharp({ create: { width: 900, height: 600, channels: 3, background: "teal" } });
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button("Change avatar").click()]);
  await chooser.setFiles({ name: "wide.png", mimeType: "image/png", buffer: await wide.png().toBuffer() });
  await expect(button("Try again")).toBeVisible();
  await screenshot(page, "edit-profile", { width: 360 });
  await button("Try again").click();
  await button("Save").click();

  await expect(page.getByText("Ana Banana").filter({ visible: true })).toBeVisible();
  const me = await ana.call(api.getMe);
  expect(me).toMatchObject({ nickname: "Ana Banana", bio: "House until sunrise", gender: "female", city: "Shanghai" });
  const avatar = await (await fetch(world.url + me.avatarUrl)).arrayBuffer();
  expect(await sharp(avatar).metadata()).toMatchObject({ width: 512, height: 512 });

  await button("Edit profile").click();
  await button("Remove avatar").click();
  await expect(button("Remove avatar")).toBeHidden();
  await page.goBack();
  await button("Edit profile").click();
  await button("Discard").click();
  await expect(button("Remove avatar")).toBeVisible();
});

test("settings unblock someone, change the language, and sign out leaving nothing behind", async ({
  world,
  openApp,
}) => {
  const [ana, ben] = [await world.person("Ana"), await world.person("Ben")];
  await ana.call(api.block, { params: { id: ben.id } });
  const page = await openApp(ana, "settings");
  await page.getByRole("button", { name: "Blocked people" }).click();
  await expect(page.getByText("Ben")).toBeVisible();
  await screenshot(page, "blocked");
  await page.getByRole("button", { name: "Unblock Ben" }).click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await page.goBack();

  await page.getByRole("radio", { name: "简体中文" }).click();
  await screenshot(page, "settings-zh", { colorScheme: "dark", width: 360 });
  const [policy] = await Promise.all([
    page.context().waitForEvent("page"),
    page.getByRole("button", { name: "隐私政策" }).click(),
  ]);
  await expect(policy.getByRole("heading", { level: 1 })).toHaveText("隐私政策");
  await screenshot(policy, "privacy-zh");
  await policy.close();

  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  expect(await stored()).toContain(ana.id);
  await page.getByRole("button", { name: "退出登录" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "退出登录" }).click();
  await expect(page.getByLabel("手机号")).toBeVisible();
  await expect.poll(stored).not.toContain(ana.id);
  await page.reload();
  await expect(page.getByLabel("手机号")).toBeVisible();
});

test("deleting an account warns about the store, and waits until its outings are settled", async ({
  world,
  openApp,
}) => {
  const event = await world.event();
  const ana = await world.person("Ana");
  const outing = await world.lockTable(ana, event.tables[0]);
  const page = await openApp(ana, "settings");
  async function deleteAccount() {
    await page.getByRole("button", { name: "Delete account" }).click();
    await expect(page.getByText("Cancel it in the App Store or Google Play")).toBeVisible();
    await screenshot(page, "delete");
    await page.getByRole("button", { name: "Delete for good" }).click();
  }

  await deleteAccount();
  await expect(page.getByRole("alert")).toContainText("isn't settled yet");
  await screenshot(page, "delete-refused");
  await page.getByRole("button", { name: "My outings" }).click();
  await expect(page.getByRole("link", { name: outing.title })).toBeVisible();
  await page.goBack();
  await ana.call(api.cancelOuting, { params: { id: outing.id } });
  await deleteAccount();
  await expect(page.getByLabel("Phone number")).toBeVisible();
  await expect(ana.call(api.getMe)).rejects.toMatchObject({ status: 401 });
});
