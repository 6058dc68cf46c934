export default [
  // Who has begun to count a tote, and where: two tablets may share a login.
  `CREATE TABLE tote_counters (
    toteId CHAR(36) CHARACTER SET ascii NOT NULL,
    deviceId VARCHAR(100) NOT NULL,
    userId CHAR(36) CHARACTER SET ascii NOT NULL,
    startedAt DATETIME(3) NOT NULL DEFAULT CURRENT_TIMESTAMP(3),
    PRIMARY KEY (toteId, deviceId, userId),
    FOREIGN KEY (toteId) REFERENCES totes (id) ON DELETE CASCADE,
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci`,

  // Stored receipts start uncollected, since an ERP that read them by date may have missed any.
  `ALTER TABLE receipts
    ADD isCollected BOOLEAN NOT NULL DEFAULT FALSE INVISIBLE,
    ADD INDEX toCollect (isCollected, createdAt)`,
];
