import { plainPicture } from "../apps/server/src/testing/pictures";
import { api, expect, screenshot, test } from "./support";
import { audit } from "./support/audit";

const COLOURS = ["tomato", "gold", "teal", "orchid", "navy", "coral", "plum", "olive", "skyblue"];

test("a host posts nine photos, and a reader joins from that post", async ({ world, openApp }) => {
  const event = await world.event();
  const host = await world.person("Mia", { isFeaturedHost: true });
  const outing = await world.lockTable(host, event.tables[0]);
  const params = { id: outing.id };
  await host.call(api.changeOuting, {
    params,
    body: { title: "Rooftop crew", visibility: "public", sharesEnabled: false },
  });

  const page = await openApp(host, "posts/new");
  const publish = page.getByRole("button", { name: "Publish" });
  const text = page.getByLabel("What's happening?");
  await text.fill("First thoughts");
  const [picker] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: "Add photos" }).click(),
  ]);
  await picker.setFiles({ name: "a.png", mimeType: "image/png", buffer: await plainPicture().png().toBuffer() });
  await page.getByRole("button", { name: "Photo 1 of 1" }).click();
  await expect(publish).toBeEnabled();
  await page.getByRole("button", { name: "Remove photo" }).click();
  await expect(page.getByText("0/9")).toBeVisible();
  await page.getByRole("button", { name: "Discard draft" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard draft" }).click();
  await expect(text).toHaveValue("");
  await text.fill("Best s h i t in town");

  await test.step("a failed upload keeps the draft, and is retried", async () => {
    await page.route("**/media", (route) => route.abort(), { times: 1 });
    const chooser = page.waitForEvent("filechooser");
    await page.getByRole("button", { name: "Add photos" }).click();
    // Each has a width of its own, by which their order is told. The first is too large to send as it is.
    const files = COLOURS.map(async (colour, at) => ({
      name: `${colour}.png`,
      mimeType: "image/png",
      buffer: await plainPicture(at === 0 ? 2000 : 300 + at, 300, colour)
        .png()
        .toBuffer(),
    }));
    await (await chooser).setFiles(await Promise.all(files));
    await expect(page.getByText("1 photo didn't upload")).toBeVisible();
    await expect(publish).toBeDisabled();
    expect(await audit(page)).toEqual([]);
    await screenshot(page, "post-failed", { width: 360 });
    await page.getByRole("alert").getByRole("button", { name: "Try again" }).click();
    await expect(publish).toBeEnabled();
  });

  await test.step("a refused post keeps its text and names the word", async () => {
    await page.getByRole("button", { name: "Photo 2 of 9" }).click();
    await page.getByRole("button", { name: "Move earlier" }).click();
    await page.getByRole("button", { name: /Attach an outing/ }).click();
    await screenshot(page, "post-attach");
    await page
      .getByRole("dialog")
      .getByRole("link", { name: /Rooftop crew/ })
      .click();
    await publish.click();
    await expect(page.getByText("“shit” isn't allowed here")).toBeVisible();
    await expect(text).toHaveValue("Best s h i t in town");
    await screenshot(page, "post-refused", { colorScheme: "dark" });
    await text.fill("Best view in town");
    await publish.click();
    await expect(page.getByText("Published")).toBeVisible();
    const { items } = await host.call(api.listPosts, { query: { authorId: host.id } });
    expect(items[0].images.map(({ width }) => width)).toEqual([301, 1600, 302, 303, 304, 305, 306, 307, 308]);
  });

  const ben = await world.person("Ben");
  const reader = await openApp(ben);
  const post = reader.getByRole("article").filter({ hasText: "Best view in town" });

  await test.step("the reader likes it, swipes and zooms", async () => {
    await post.getByRole("button", { name: "Like, 0 likes" }).click();
    await expect(post.getByRole("button", { name: "Unlike, 1 like" })).toBeVisible();
    await screenshot(reader, "home-post");
    await post.getByRole("button", { name: "Photo 3 of 9" }).click();
    await expect(reader.getByText("3 / 9")).toBeVisible();
    await expect(reader.getByRole("img", { name: "Photo 3 of 9" })).toBeVisible();
    await reader.mouse.move(350, 400);
    await reader.mouse.down();
    await reader.mouse.move(50, 400, { steps: 8 });
    await reader.mouse.up();
    await expect(reader.getByText("4 / 9")).toBeVisible();
    await screenshot(reader, "photos");
    const width = async () => (await reader.getByRole("img", { name: "Photo 4 of 9" }).boundingBox()).width;
    await reader.mouse.dblclick(200, 400);
    await expect.poll(width).toBeGreaterThan(900);
    await reader.getByRole("button", { name: "Close" }).click();
  });

  await test.step("the reader joins in two taps", async () => {
    await post.getByRole("link", { name: /Rooftop crew/ }).click();
    await reader.getByRole("button", { name: /^Join/ }).click();
    await expect.poll(async () => (await ben.call(api.getOuting, { params })).joined).toBe(true);
  });

  await test.step("the reader reports and blocks from the profile", async () => {
    await reader.goto(`people/${host.id}`);
    await expect(post).toContainText("1 like");
    await screenshot(reader, "profile");
    const menu = reader.getByRole("button", { name: "Report or block" }).first();
    await menu.click();
    await reader.getByRole("button", { name: /^Report this/ }).click();
    await reader.getByRole("radio", { name: "Spam or a scam" }).click();
    await screenshot(reader, "report", { width: 360 });
    await reader.getByRole("button", { name: "Send report" }).click();
    await expect(reader.getByText("We'll look into it")).toBeVisible();
    await menu.click();
    await reader.getByRole("button", { name: "Block this person" }).click();
    await reader.getByRole("button", { name: "Block", exact: true }).click();
    await expect(reader.getByRole("button", { name: "Unblock" })).toBeVisible();
    await expect(post).toBeHidden();
  });

  await test.step("the host deletes it", async () => {
    const own = page.getByRole("article").filter({ hasText: "Best view in town" });
    await own.getByRole("button", { name: "Delete post" }).click();
    await page.getByRole("dialog").getByRole("button", { name: "Delete post" }).click();
    await expect(own).toBeHidden();
  });
});

test("a post that is published after its page was left doesn't close the next page", async ({ world, openApp }) => {
  const page = await openApp(await world.person("Mia", { isFeaturedHost: true }));
  let answer;
  await page.route("**/posts", (route) =>
    route.request().method() === "POST" ? (answer = () => route.continue()) : route.continue(),
  );
  await page.getByRole("button", { name: "New post" }).click();
  await page.getByLabel("What's happening?").fill("On one bar of signal");
  await page.getByRole("button", { name: "Publish" }).click();
  await expect.poll(() => answer).toBeDefined();
  await page.goBack();
  await page.getByRole("button", { name: "Start outing" }).click();
  await answer();
  await expect(page.getByText("Published")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Start outing" })).toBeVisible();
});
