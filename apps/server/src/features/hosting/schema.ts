declare module "../../platform/database/tables" {
  interface Tables {
    savedReplies: { id: string; userId: string; text: string };
  }
}

export const migrations = {
  "1100-hosting": `
    create table saved_replies (id uuid primary key, user_id uuid not null references users, text text not null);
    create index on saved_replies (user_id);
  `,
};
