import type { Language, PushDevice } from "@nightlife/contract";

declare module "../../platform/database/tables" {
  interface Tables {
    /** A device belongs to a sign-in, so whatever ends that sign-in unregisters it, deleting the account included. */
    pushDevices: PushDevice & { sessionId: string; userId: string; language: Language };
  }
}

export const migrations = {
  "0250-push": `
    create table push_devices (
      token text primary key,
      session_id uuid not null references sessions on delete cascade,
      user_id uuid not null references users,
      platform text not null,
      language text not null
    );
    create index on push_devices (session_id);
    create index on push_devices (user_id);
  `,
};
