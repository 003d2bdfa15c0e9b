// A chore is work that SQL alone cannot do. See backups/moveOut.ts.
export const steps = [
  `CREATE TABLE chores (name TEXT PRIMARY KEY)`,
  `INSERT INTO chores (name) VALUES ('move backups')`,
];
