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
  // Trigrams can't serve Chinese words of one or two characters. The cost keeps the planner on the indexes.
  "2100-event-search": `
    create function search_keys(words text) returns text[] language sql immutable parallel safe cost 10000
      return array(
        select distinct substr(folded, place, width)
        from lower(normalize(words, nfkc)) folded, generate_series(1, length(folded)) place, generate_series(1, 2) width);
    create index on venues using gin (search_keys(name)) with (fastupdate = off);
    create index on events
      using gin (search_keys(title || ' ' || translate(jsonb_path_query_array(performers, '$[*].name')::text, '[]",', '')))
      with (fastupdate = off) where status = 'onSale';
  `,
  "2120-upcoming": `
    create index on events ((ends_at - starts_at)) where status = 'onSale';
    create index on events (night) include (ends_at) where status = 'onSale';
  `,
  // Many events share a start or a score. With each list's whole order in an index, a page reads no more than a page.
  "2130-whole-orders": `
    drop index events_starts_at_idx, events_hot_score_idx;
    create index on events (starts_at, id) where status = 'onSale';
    create index on events (hot_score desc, starts_at, id) where status = 'onSale';
    create index on venues (city);
  `,
};
