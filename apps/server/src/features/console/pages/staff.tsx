/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { z } from "zod";
import type { Scope } from "../../../platform/scope";
import { requirePhone } from "../../accounts/signInCodes";
import { changeStanding, findOrCreateUser } from "../../accounts/users";
import { Field, Form } from "../kit/Form";
import { Badge, Card, List, PersonLink } from "../kit/parts";
import { change } from "../kit/route";
import { noFields } from "../kit/typed";
import { venueTab } from "./frames";

const staff = venueTab("/staff", async ({ t, scope, viewer }, venue, base) => {
  const people = await scope.db
    .selectFrom("venueStaff")
    .innerJoin("users", "users.id", "venueStaff.userId")
    .select(["users.id", "nickname", "phone", "role", "suspendedAt"])
    .where("venueId", "=", venue.id)
    .orderBy("users.id")
    .execute();
  const isAdmin = viewer.role === "admin";
  return (
    <>
      <List
        items={people}
        empty={t("No staff yet. A booked table needs a manager to host it.", "还没有员工。已订的桌台需要经理接待。")}
        columns={[
          [t("Name", "昵称"), (person) => <PersonLink {...person} />],
          [t("Phone", "手机号"), ({ phone }) => phone],
          [t("Role", "角色"), ({ role, suspendedAt }) => <Badge of={suspendedAt ? "suspended" : role} />],
          [
            "",
            ({ id }) => isAdmin && <Form action={`${base}/${id}/remove`} submit={t("Remove", "移除")} tone="danger" />,
          ],
        ]}
      />
      {isAdmin && (
        <Card title={t("Add a manager", "添加经理")}>
          <Form action={`${base}/add`} submit={t("Add", "添加")}>
            <Field
              name="phone"
              type="tel"
              label={t("Phone number", "手机号")}
              hint={t("They don't need an account yet.", "对方无需事先注册。")}
            />
          </Form>
        </Card>
      )}
    </>
  );
});

async function otherVenuesOf({ db }: Scope, userId: string, venueId: string) {
  const rows = await db
    .selectFrom("venueStaff")
    .select("venueId")
    .where("userId", "=", userId)
    .where("venueId", "!=", venueId)
    .execute();
  return rows.map((row) => row.venueId);
}

export const staffPages = [
  staff,
  change(staff, "add", "admin", z.object({ phone: z.string().max(60) }), async (work, { phone }, { viewer, id }) => {
    const user = await findOrCreateUser(work, requirePhone(phone));
    const venueIds = [...(await otherVenuesOf(work, user.id, id)), id];
    await changeStanding(work, viewer, user.id, { role: user.role === "admin" ? "admin" : "manager", venueIds });
  }),
  change(staff, ":part/remove", "admin", noFields, async (work, _form, { viewer, id, part }) =>
    changeStanding(work, viewer, part, { venueIds: await otherVenuesOf(work, part, id) }),
  ),
];
