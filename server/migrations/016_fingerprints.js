export default [
  // What a key was used for. Those that 1.0 stored have none.
  'ALTER TABLE idempotency_keys ADD fingerprint CHAR(64) CHARACTER SET ascii',
];
