/** Converts the state of one stored version to that of the next. */
export interface Migration {
  name: string;
  migrate(state: unknown): unknown;
}

/** Version 1 has no migration, and each migration adds one version. */
export function getCurrentVersion(migrations: Migration[]): number {
  return migrations.length + 1;
}

/** Returns `state`, which has `storedVersion`, in the shape of the current version. */
export function applyMigrations(
  migrations: Migration[],
  storedVersion: number,
  state: unknown,
): unknown {
  return migrations
    .slice(storedVersion - 1)
    .reduce((previousState, migration) => migration.migrate(previousState), state);
}
