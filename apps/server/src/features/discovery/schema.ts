export const migrations = {
  "1400-discovery": `
    create index listed_by_event on outings (event_id, id) where visibility = 'public' and phase = 'open';
    create index listed_by_initiator on outings (initiator_id) where visibility = 'public' and phase = 'open';
    create index featured_hosts on users (id) where is_featured_host;
  `,
  "2110-outing-search": `
    create index on users using gin (search_keys(nickname)) with (fastupdate = off);
    create index on outings using gin (search_keys(title || ' ' || note)) with (fastupdate = off)
      where visibility = 'public' and phase = 'open';
  `,
};
