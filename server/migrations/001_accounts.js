const OPTIONS =
  'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci';

export default [
  `CREATE TABLE stores (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    accountNumber VARCHAR(40) NOT NULL UNIQUE,
    name VARCHAR(200) NOT NULL,
    priceTier VARCHAR(40) NOT NULL DEFAULT 'standard',
    timeZone VARCHAR(64) NOT NULL,
    cutoffTime CHAR(5),
    deliveryDays SET('mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun') NOT NULL DEFAULT 'mon,tue,wed,thu,fri'
  ) ${OPTIONS}`,

  `CREATE TABLE users (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    username VARCHAR(100) NOT NULL UNIQUE,
    displayName VARCHAR(200) NOT NULL,
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    roles SET('buyer', 'receiver', 'shelf_manager') NOT NULL DEFAULT '',
    passwordHash VARCHAR(255),
    locked BOOLEAN NOT NULL DEFAULT FALSE,
    lastSignIn DATETIME(3),
    FOREIGN KEY (storeId) REFERENCES stores (id)
  ) ${OPTIONS}`,

  `CREATE TABLE sessions (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    userId CHAR(36) CHARACTER SET ascii NOT NULL,
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    passwordFingerprint CHAR(64) CHARACTER SET ascii NOT NULL,
    tokenHash CHAR(64) CHARACTER SET ascii NOT NULL UNIQUE,
    previousTokenHash CHAR(64) CHARACTER SET ascii UNIQUE,
    expiresAt DATETIME(3) NOT NULL,
    INDEX (expiresAt),
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
  ) ${OPTIONS}`,

  // The columns are those that rate-limiter-flexible expects.
  `CREATE TABLE sign_in_failures (
    \`key\` VARCHAR(255) PRIMARY KEY,
    points INT NOT NULL DEFAULT 0,
    expire BIGINT UNSIGNED
  ) ${OPTIONS}`,

  `CREATE TABLE idempotency_keys (
    callerId CHAR(36) CHARACTER SET ascii NOT NULL,
    requestKey VARCHAR(128) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    createdAt DATETIME(3) NOT NULL DEFAULT (UTC_TIMESTAMP(3)),
    PRIMARY KEY (callerId, requestKey),
    INDEX (createdAt)
  ) ${OPTIONS}`,
];
