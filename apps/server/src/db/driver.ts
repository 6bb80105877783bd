import pg from 'pg';

// Counts and byte sizes fit a double.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** The one driver, for the embedded database and for a server, so that both return the same values. */
export const { Client, Pool } = pg;
