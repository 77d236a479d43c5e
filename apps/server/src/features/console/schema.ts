export const migrations = {
  "2300-console-lists": `
    create index on users using gin (search_keys(phone)) with (fastupdate = off);
    create index on events (night desc, venue_id);
    create index on threads (id) where kind = 'support';
  `,
};
