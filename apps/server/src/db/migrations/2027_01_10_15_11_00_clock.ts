export const steps = [
  `CREATE TABLE clock (
    id BIGINT PRIMARY KEY,
    trusted BIGINT NOT NULL,
    hold_ends_at BIGINT,
    least_ahead BIGINT NOT NULL DEFAULT 0,
    ahead BIGINT NOT NULL DEFAULT 0,
    confirmations BIGINT NOT NULL DEFAULT 0
  )`,
];
