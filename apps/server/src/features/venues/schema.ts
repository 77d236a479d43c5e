import type { Layout, MenuItem, WorkingHours } from "@nightlife/contract";
import type { ColumnType } from "kysely";
import type { Json } from "../../platform/database/tables";

declare module "../../platform/database/tables" {
  interface Tables {
    venues: {
      id: string;
      name: string;
      city: string;
      address: string;
      timeZone: string;
      layoutJson: Json<Layout | null>;
      workingHours: Json<WorkingHours | null>;
      cutOffHours: number;
      menu: ColumnType<MenuItem[], string | undefined, string>;
    };
    venueStaff: { venueId: string; userId: string };
  }
}

export const migrations = {
  "0200-venues": `
    create table venues (
      id uuid primary key,
      name text not null,
      city text not null,
      address text not null,
      time_zone text not null,
      layout_json jsonb,
      working_hours jsonb,
      cut_off_hours integer not null,
      menu jsonb not null default '[]'
    );

    create table venue_staff (
      venue_id uuid not null references venues,
      user_id uuid not null references users,
      primary key (venue_id, user_id)
    );
    create index on venue_staff (user_id);
  `,
};
