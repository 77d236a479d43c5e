import type { Generated } from "kysely";

declare module "../../platform/database/tables" {
  interface Tables {
    images: {
      url: string;
      /** Null for a picture that belongs to a venue rather than a person. */
      ownerId: string | null;
      width: number;
      height: number;
      placeholder: string;
      /** Real time, for the rate limit. */
      uploadedAt: Generated<Date>;
    };
  }
}

export const migrations = {
  "0150-media": `
    create table images (
      url text primary key,
      owner_id uuid references users,
      width integer not null,
      height integer not null,
      placeholder text not null,
      uploaded_at timestamptz not null default now()
    );
    create index on images (owner_id, uploaded_at);
  `,
};
