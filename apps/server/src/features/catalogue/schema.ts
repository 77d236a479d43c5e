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
    create index on events (starts_at) where status = 'onSale';
    create index on events (ends_at) include (starts_at) where status = 'onSale';
    create index on events (hot_score desc) where status = 'onSale';
  `,
};
