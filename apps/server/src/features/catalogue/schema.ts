declare module "../../platform/database/tables" {
  interface Tables {
    eventBoosts: { eventId: string; boost: number };
  }
}

export const migrations = {
  "1300-catalogue": `
    create table event_boosts (
      event_id uuid primary key references events,
      boost integer not null check (boost >= 0)
    );
  `,
};
