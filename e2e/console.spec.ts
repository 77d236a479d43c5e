import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { expect, screenshot, test } from "./support";
import { audit } from "./support/audit";
import { loggedErrors } from "./support/loggedErrors";
import { tapPlace } from "./support/plan";

test("an operator goes from an empty database to a statement that balances", async ({ world, browser, openApp }) => {
  const context = await browser.newContext({
    baseURL: world.url,
    viewport: { width: 1200, height: 800 },
    locale: "en-US",
  });
  const page = await context.newPage();
  const errors = loggedErrors(page);
  const follow = (name) => page.getByRole("link", { name, exact: true }).first().click();
  async function inspect(name) {
    await screenshot(page, `console-${name}`);
    expect(await audit(page), name).toEqual([]);
  }

  async function submit(button, fields = {}, fold = "") {
    const within = fold ? page.locator("details", { has: page.getByText(fold, { exact: true }) }) : page;
    if (fold) await within.locator("summary").click();
    for (const [label, value] of Object.entries(fields)) {
      const field = within.getByLabel(label).filter({ visible: true }).first();
      if (value === true) await field.check();
      else if (typeof value === "string") await field.fill(value);
      else await field.setInputFiles(value);
    }
    await within.getByRole("button", { name: button, exact: true }).click();
    await page.waitForLoadState();
    await expect(page.getByRole("alert")).toHaveCount(0);
  }

  await page.goto("/console");
  await submit("Get a code", { "Phone number": "138 0000 0001" });
  await inspect("sign-in");
  await submit("Sign in", { Code: await page.locator(".banner strong").innerText() });

  await follow("Venues");
  await inspect("venues");
  await submit("Add the venue", { Name: "月光 Club", City: "Shanghai", Address: "1 Test Road" });
  await follow("Floor plan");
  await submit("Place it", { Label: "V1" }, "Add a table, stage or bar");
  await submit("Place the row", { Row: "S" }, "Add a row of seats");
  await expect(page.getByRole("img", { name: "Floor plan" })).toContainText(/V1.*S10/);
  await inspect("plan");
  await follow("Menu");
  await submit("Preview", { "Pasted rows": "名称\t单价\n香槟\t1,280" }, "Import from a spreadsheet");
  await submit("Save all 1");
  await expect(page.getByRole("row", { name: "香槟" })).toContainText("¥1,280");
  await inspect("menu");
  await follow("Staff");
  await submit("Add", { "Phone number": world.freshPhone() });
  await inspect("staff");

  const night = new Date((await world.now()) + 5 * 86_400_000).toISOString().slice(0, 10);
  await follow("Events");
  await submit(
    "Create a draft",
    { Title: "Opening Night", Starts: `${night}T20:00`, Ends: `${night}T23:30` },
    "New event",
  );
  const eventUrl = page.url().replace(/\?.*/, "");
  const eventId = eventUrl.split("/").at(-1);
  const poster = await sharp({ create: { width: 300, height: 400, channels: 3, background: "purple" } })
    .png()
    .toBuffer();
  await page.getByLabel("Description").fill("Doors at eight.");
  await page.getByLabel("Poster").setInputFiles({ name: "big.png", mimeType: "image/png", buffer: Buffer.alloc(11e6) });
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByLabel("Poster")).toHaveAccessibleDescription("Choose a file of at most 10 MB.");
  await expect(page.getByLabel("Description")).toHaveValue("Doors at eight.");
  await inspect("refused");
  await submit("Save", { Poster: { name: "poster.png", mimeType: "image/png", buffer: poster } });
  await expect(page.getByRole("img", { name: "Poster" })).toBeVisible();
  await inspect("event");
  await follow("Tables");
  const buffer = Buffer.from("\ufeff桌号,人数,低消,定金\r\nV1,6,3000,1000\r\nV2,8,5000,2000\r\n", "utf16le");
  await submit(
    "Preview",
    { "Or a CSV file": { name: "tables.csv", mimeType: "text/csv", buffer } },
    "Import from a spreadsheet",
  );
  await inspect("preview");
  await submit("Save all 2");
  await follow("Tickets");
  await submit("Add", { Name: "Balcony", Price: "288", Seats: "S1-S10" }, "Add a tier");
  await submit("Withdraw", { "Seats to withdraw": "S5" }, "Withdraw seats");
  await page.getByText("0 of 9 sold").click();
  await inspect("tiers");
  await follow("Performers");
  await submit("Add", { Name: "DJ Test" }, "Add a performer");
  await inspect("performers");
  await follow("Details");
  await submit("Publish");

  const ana = await world.person("安娜");
  const app = await openApp(ana, `events/${eventId}/map`);
  await tapPlace(app, "V1");
  await app.getByRole("button", { name: "Hold this table" }).click();
  await app.getByRole("button", { name: "Pay ¥1,000" }).click();
  await app.waitForURL(/sandbox/);
  await app.getByRole("button", { name: "Pay ¥1,000" }).click();
  await expect(app.getByRole("heading", { name: "Table V1 is yours" })).toBeVisible();
  await follow("Tables");
  await expect(page.locator("summary", { hasText: "V1" })).toContainText("Booked");
  await inspect("tables");

  await app.goto("messages");
  await app.getByRole("button", { name: "Contact support" }).click();
  await app.getByRole("textbox").fill("Is there a dress code?");
  await app.getByRole("button", { name: "Send", exact: true }).click();
  await expect(async () => {
    await follow("Support");
    await expect(page.getByText("Is there a dress code?")).toBeVisible({ timeout: 500 });
  }).toPass();
  await inspect("inbox");
  await follow("安娜");
  await submit("Send", { Reply: "Come as you are." });
  await expect(app.getByText("Come as you are.").filter({ visible: true }).last()).toBeVisible();
  await inspect("thread");

  await follow("Money");
  await follow(night);
  await expect(page.locator(".amount")).toHaveText("¥1,000");
  const statementUrl = page.url();
  await page.goto(eventUrl);
  await submit("Cancel and refund everyone", { "Refund every ticket": true }, "Cancel the event");
  await world.advance(0);
  await follow("Refresh");
  await expect(page.getByText("1 of 1 refunds sent: ¥1,000 returned")).toBeVisible();
  await inspect("cancelled");

  await page.goto(statementUrl);
  await expect(page.locator(".amount")).toHaveText("¥0");
  await expect(page.getByText("Balanced")).toBeVisible();
  await inspect("statement");
  const [download] = await Promise.all([page.waitForEvent("download"), follow("Download the spreadsheet")]);
  expect(await readFile(await download.path(), "utf8")).toMatch(/"月光 Club".*"安娜".*,1000,.*,-1000,/s);
  await page.goto("/console/money/audit");
  await expect(page.getByText("The ledger agrees")).toBeVisible();
  expect(errors).toEqual([]);
  await context.close();
});
