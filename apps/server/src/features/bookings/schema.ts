declare module "../../platform/database/tables" {
  interface Tables {
    tableWishes: { eventId: string; userId: string; partySize: number; budgetFen: number | null };
  }
}

// The bookings table itself is made with the outings, which read it.
export const migrations = {
  "0850-table-wishes": `
    create table table_wishes (
      event_id uuid not null references events,
      user_id uuid not null references users,
      party_size integer not null,
      budget_fen bigint,
      primary key (event_id, user_id)
    );
  `,
};
