// Ids are hashes, so each new one lands on a random page of this index. Their
// first 32 bits find a row as well, in a fifth of the pages.
export const steps = [
  `DROP INDEX records_by_id`,
  `CREATE INDEX records_by_id ON records (substr(id, 1, 8))`,
];
