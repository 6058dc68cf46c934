create table `knex_migrations` (`id` int unsigned not null auto_increment primary key, `name` varchar(255), `batch` int, `migration_time` timestamp);
create table `knex_migrations_lock` (`index` int unsigned not null auto_increment primary key, `is_locked` int);
CREATE TABLE stores (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    accountNumber VARCHAR(40) NOT NULL UNIQUE,
    name VARCHAR(200) NOT NULL,
    priceTier VARCHAR(40) NOT NULL DEFAULT 'standard',
    timeZone VARCHAR(64) NOT NULL,
    cutoffTime CHAR(5),
    deliveryDays SET('mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun') NOT NULL DEFAULT 'mon,tue,wed,thu,fri'
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE users (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    username VARCHAR(100) NOT NULL UNIQUE,
    displayName VARCHAR(200) NOT NULL,
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    roles SET('buyer', 'receiver', 'shelf_manager') NOT NULL DEFAULT '',
    passwordHash VARCHAR(255),
    locked BOOLEAN NOT NULL DEFAULT FALSE,
    lastSignIn DATETIME(3),
    FOREIGN KEY (storeId) REFERENCES stores (id)
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE sessions (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    userId CHAR(36) CHARACTER SET ascii NOT NULL,
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    passwordFingerprint CHAR(64) CHARACTER SET ascii NOT NULL,
    tokenHash CHAR(64) CHARACTER SET ascii NOT NULL UNIQUE,
    previousTokenHash CHAR(64) CHARACTER SET ascii UNIQUE,
    expiresAt DATETIME(3) NOT NULL,
    INDEX (expiresAt),
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE sign_in_failures (
    `key` VARCHAR(255) PRIMARY KEY,
    points INT NOT NULL DEFAULT 0,
    expire BIGINT UNSIGNED
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE idempotency_keys (
    callerId CHAR(36) CHARACTER SET ascii NOT NULL,
    requestKey VARCHAR(128) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
    createdAt DATETIME(3) NOT NULL DEFAULT (UTC_TIMESTAMP(3)),
    PRIMARY KEY (callerId, requestKey),
    INDEX (createdAt)
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE products (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    rowNo INT UNSIGNED NOT NULL AUTO_INCREMENT UNIQUE,
    itemNumber VARCHAR(20) NOT NULL UNIQUE,
    ndc VARCHAR(20),
    innerNdcs VARCHAR(1000),
    upc VARCHAR(14),
    gtin VARCHAR(14),
    name VARCHAR(255) NOT NULL,
    genericName VARCHAR(255),
    brandName VARCHAR(255),
    manufacturer VARCHAR(255),
    size VARCHAR(60) NOT NULL DEFAULT '',
    units DOUBLE,
    unit VARCHAR(10),
    packQty INT NOT NULL DEFAULT 1,
    description VARCHAR(1000),
    imageUrl VARCHAR(1000),
    rx BOOLEAN NOT NULL DEFAULT FALSE,
    deaSchedule VARCHAR(4),
    serialized BOOLEAN NOT NULL DEFAULT FALSE,
    discontinued BOOLEAN NOT NULL DEFAULT FALSE,
    equivalenceGroup VARCHAR(40),
    checksum INT UNSIGNED AS (CRC32(CONCAT_WS('|',
      itemNumber, IFNULL(ndc, ''), IFNULL(innerNdcs, ''), IFNULL(upc, ''), IFNULL(gtin, ''),
      name, IFNULL(genericName, ''), IFNULL(brandName, ''), IFNULL(manufacturer, ''),
      size, IFNULL(units, 0), IFNULL(unit, ''), packQty, IFNULL(description, ''),
      IFNULL(imageUrl, ''), rx, IFNULL(deaSchedule, ''), serialized, discontinued,
      IFNULL(equivalenceGroup, '')
    ))) STORED,
    INDEX pages (rowNo, checksum),
    INDEX equivalents (equivalenceGroup, size, packQty)
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE stock (
    productId CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    qtyAvailable INT NOT NULL,
    FOREIGN KEY (productId) REFERENCES products (id) ON DELETE CASCADE
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE prices (
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    tier VARCHAR(40) NOT NULL,
    unitPrice DECIMAL(10, 2) NOT NULL,
    PRIMARY KEY (productId, tier),
    FOREIGN KEY (productId) REFERENCES products (id) ON DELETE CASCADE
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE promotions (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    title VARCHAR(200) NOT NULL,
    startsAt DATE NOT NULL,
    endsAt DATE NOT NULL,
    createdAt DATETIME(3) NOT NULL DEFAULT (UTC_TIMESTAMP(3)),
    INDEX (endsAt)
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE promotion_items (
    promotionId CHAR(36) CHARACTER SET ascii NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    promoPrice DECIMAL(10, 2) NOT NULL,
    PRIMARY KEY (productId, promotionId),
    FOREIGN KEY (promotionId) REFERENCES promotions (id) ON DELETE CASCADE,
    FOREIGN KEY (productId) REFERENCES products (id) ON DELETE CASCADE
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE orders (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    name VARCHAR(200) NOT NULL,
    poNumber VARCHAR(40),
    note VARCHAR(1000),
    status ENUM('draft', 'submitted', 'processing', 'shipped', 'invoiced', 'cancelled') NOT NULL DEFAULT 'draft',
    createdBy CHAR(36) CHARACTER SET ascii NOT NULL,
    createdAt DATETIME(3) NOT NULL DEFAULT (UTC_TIMESTAMP(3)),
    submittedAt DATETIME(3),
    updatedAt DATETIME(3) NOT NULL DEFAULT CURRENT_TIMESTAMP(3) ON UPDATE CURRENT_TIMESTAMP(3),
    listedAt DATETIME(3) NOT NULL DEFAULT (UTC_TIMESTAMP(3)),
    INDEX byStore (storeId, listedAt),
    INDEX byStoreAndStatus (storeId, status, listedAt),
    INDEX byStatus (status, listedAt),
    INDEX byTime (listedAt),
    FOREIGN KEY (storeId) REFERENCES stores (id),
    FOREIGN KEY (createdBy) REFERENCES users (id)
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE order_lines (
    id CHAR(36) CHARACTER SET ascii NOT NULL UNIQUE,
    orderId CHAR(36) CHARACTER SET ascii NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    qty INT NOT NULL CHECK (qty BETWEEN 1 AND 9999),
    unitPrice DECIMAL(10, 2) NOT NULL,
    status ENUM('in_stock', 'low', 'out', 'discontinued') NOT NULL DEFAULT 'in_stock',
    PRIMARY KEY (orderId, productId),
    FOREIGN KEY (orderId) REFERENCES orders (id) ON DELETE CASCADE,
    FOREIGN KEY (productId) REFERENCES products (id)
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE invoices (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    number VARCHAR(40) NOT NULL UNIQUE,
    date DATE NOT NULL,
    total DECIMAL(12, 2) NOT NULL,
    orderId CHAR(36) CHARACTER SET ascii,
    INDEX byStore (storeId, date),
    FOREIGN KEY (storeId) REFERENCES stores (id),
    FOREIGN KEY (orderId) REFERENCES orders (id) ON DELETE SET NULL
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE totes (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    invoiceId CHAR(36) CHARACTER SET ascii NOT NULL,
    barcode VARCHAR(64) NOT NULL,
    status ENUM('expected', 'in_progress', 'received') NOT NULL DEFAULT 'expected',
    UNIQUE (invoiceId, barcode),
    FOREIGN KEY (invoiceId) REFERENCES invoices (id) ON DELETE CASCADE
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE invoice_lines (
    invoiceId CHAR(36) CHARACTER SET ascii NOT NULL,
    lineNo INT NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    qtyShipped INT NOT NULL,
    unitPrice DECIMAL(10, 2) NOT NULL,
    toteId CHAR(36) CHARACTER SET ascii,
    PRIMARY KEY (invoiceId, lineNo),
    INDEX byProduct (productId, invoiceId),
    FOREIGN KEY (invoiceId) REFERENCES invoices (id) ON DELETE CASCADE,
    FOREIGN KEY (productId) REFERENCES products (id),
    FOREIGN KEY (toteId) REFERENCES totes (id) ON DELETE SET NULL
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE receipts (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    toteId CHAR(36) CHARACTER SET ascii NOT NULL,
    userId CHAR(36) CHARACTER SET ascii NOT NULL,
    isRecount BOOLEAN NOT NULL,
    note VARCHAR(1000),
    unknownItems MEDIUMTEXT NOT NULL,
    receivedAt DATETIME(3) NOT NULL,
    createdAt DATETIME(3) NOT NULL DEFAULT (UTC_TIMESTAMP(3)),
    INDEX (createdAt),
    FOREIGN KEY (toteId) REFERENCES totes (id),
    FOREIGN KEY (userId) REFERENCES users (id)
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE receipt_lines (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    receiptId CHAR(36) CHARACTER SET ascii NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    expectedQty INT NOT NULL,
    receivedQty INT NOT NULL CHECK (receivedQty >= 0),
    damagedQty INT NOT NULL,
    overage BOOLEAN NOT NULL,
    note VARCHAR(1000),
    units MEDIUMTEXT NOT NULL,
    UNIQUE (receiptId, productId),
    FOREIGN KEY (receiptId) REFERENCES receipts (id),
    FOREIGN KEY (productId) REFERENCES products (id)
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE claims (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    receiptId CHAR(36) CHARACTER SET ascii NOT NULL UNIQUE,
    amount DECIMAL(12, 2) NOT NULL,
    status ENUM('open', 'credited', 'declined') NOT NULL DEFAULT 'open',
    FOREIGN KEY (receiptId) REFERENCES receipts (id)
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE label_batches (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    name VARCHAR(200) NOT NULL,
    status ENUM('open', 'printed') NOT NULL DEFAULT 'open',
    showPrice BOOLEAN NOT NULL DEFAULT FALSE,
    createdBy CHAR(36) CHARACTER SET ascii NOT NULL,
    createdAt DATETIME(3) NOT NULL DEFAULT (UTC_TIMESTAMP(3)),
    updatedAt DATETIME(3) NOT NULL DEFAULT CURRENT_TIMESTAMP(3) ON UPDATE CURRENT_TIMESTAMP(3),
    INDEX byStore (storeId, createdAt),
    FOREIGN KEY (storeId) REFERENCES stores (id),
    FOREIGN KEY (createdBy) REFERENCES users (id)
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE label_items (
    id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT UNIQUE,
    batchId CHAR(36) CHARACTER SET ascii NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    copies INT NOT NULL CHECK (copies BETWEEN 1 AND 99),
    PRIMARY KEY (batchId, productId),
    FOREIGN KEY (batchId) REFERENCES label_batches (id) ON DELETE CASCADE,
    FOREIGN KEY (productId) REFERENCES products (id)
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE articles (
    id CHAR(36) CHARACTER SET ascii PRIMARY KEY,
    kind ENUM('news', 'recall', 'newsletter') NOT NULL,
    title VARCHAR(300) NOT NULL,
    body MEDIUMTEXT NOT NULL,
    publishedAt DATETIME(3) NOT NULL,
    createdAt DATETIME(3) NOT NULL DEFAULT (UTC_TIMESTAMP(3)),
    recallNumber VARCHAR(40),
    classification VARCHAR(40),
    isTerminated BOOLEAN NOT NULL DEFAULT FALSE,
    lotNumbers MEDIUMTEXT,
    checkAllLots BOOLEAN NOT NULL DEFAULT FALSE,
    INDEX byKind (kind, publishedAt),
    INDEX (publishedAt),
    INDEX open (kind, isTerminated, publishedAt)
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE article_products (
    articleId CHAR(36) CHARACTER SET ascii NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    PRIMARY KEY (articleId, productId),
    FOREIGN KEY (articleId) REFERENCES articles (id) ON DELETE CASCADE,
    FOREIGN KEY (productId) REFERENCES products (id) ON DELETE CASCADE
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
CREATE TABLE recall_acknowledgements (
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    articleId CHAR(36) CHARACTER SET ascii NOT NULL,
    userId CHAR(36) CHARACTER SET ascii NOT NULL,
    qtyFound INT NOT NULL,
    acknowledgedAt DATETIME(3) NOT NULL,
    PRIMARY KEY (storeId, articleId),
    FOREIGN KEY (storeId) REFERENCES stores (id),
    FOREIGN KEY (articleId) REFERENCES articles (id),
    FOREIGN KEY (userId) REFERENCES users (id)
  ) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci;
insert into `knex_migrations` (`batch`, `id`, `migration_time`, `name`) values (1, 1, '2027-01-08 00:55:39.000', '001_accounts');
insert into `knex_migrations` (`batch`, `id`, `migration_time`, `name`) values (1, 2, '2027-01-08 00:55:39.000', '002_catalog');
insert into `knex_migrations` (`batch`, `id`, `migration_time`, `name`) values (1, 3, '2027-01-08 00:55:39.000', '003_orders');
insert into `knex_migrations` (`batch`, `id`, `migration_time`, `name`) values (1, 4, '2027-01-08 00:55:39.000', '004_receiving');
insert into `knex_migrations` (`batch`, `id`, `migration_time`, `name`) values (1, 5, '2027-01-08 00:55:39.000', '005_labels');
insert into `knex_migrations` (`batch`, `id`, `migration_time`, `name`) values (1, 6, '2027-01-08 00:55:39.000', '006_articles');
insert into `knex_migrations_lock` (`index`, `is_locked`) values (1, 0);
insert into `stores` (`accountNumber`, `cutoffTime`, `deliveryDays`, `id`, `name`, `priceTier`, `timeZone`) values ('200', NULL, 'mon,tue,wed,thu,fri', '1e2c9fc4-8255-488e-a287-132cd25c657e', 'South Pharmacy', 'gold', 'America/Chicago');
insert into `stores` (`accountNumber`, `cutoffTime`, `deliveryDays`, `id`, `name`, `priceTier`, `timeZone`) values ('100', NULL, 'mon,tue,wed,thu,fri', '6cb93928-7713-4cd3-9d7b-9406b1003ece', 'North Pharmacy', 'standard', 'America/New_York');
insert into `users` (`displayName`, `id`, `lastSignIn`, `locked`, `passwordHash`, `roles`, `storeId`, `username`) values ('North Colleague', '5a598a6d-7fae-4a0f-9b88-1d545b35ff55', '2027-01-08 00:55:39.497', 0, '$argon2id$v=19$m=19456,t=2,p=1$0hWkutZKT6+8fsZEzTUJnw$9iNinAnEr8WGCoNS1UC0rLXYpNnu+cJlrNaPgxvC2+8', 'buyer,receiver,shelf_manager', '6cb93928-7713-4cd3-9d7b-9406b1003ece', 'colleague');
insert into `users` (`displayName`, `id`, `lastSignIn`, `locked`, `passwordHash`, `roles`, `storeId`, `username`) values ('South Manager', '82be27ed-9b0c-46a4-a36b-41823b837e09', '2027-01-08 00:55:39.503', 0, '$argon2id$v=19$m=19456,t=2,p=1$0hWkutZKT6+8fsZEzTUJnw$9iNinAnEr8WGCoNS1UC0rLXYpNnu+cJlrNaPgxvC2+8', 'buyer,receiver,shelf_manager', '1e2c9fc4-8255-488e-a287-132cd25c657e', 'south');
insert into `users` (`displayName`, `id`, `lastSignIn`, `locked`, `passwordHash`, `roles`, `storeId`, `username`) values ('North Trainee', 'b08b9ad5-8fa7-4df6-9c7e-712905ab3f9a', '2027-01-08 00:55:39.501', 0, '$argon2id$v=19$m=19456,t=2,p=1$0hWkutZKT6+8fsZEzTUJnw$9iNinAnEr8WGCoNS1UC0rLXYpNnu+cJlrNaPgxvC2+8', '', '6cb93928-7713-4cd3-9d7b-9406b1003ece', 'trainee');
insert into `users` (`displayName`, `id`, `lastSignIn`, `locked`, `passwordHash`, `roles`, `storeId`, `username`) values ('North Manager', 'fbcafe79-e1a3-440b-b9ae-f380d4cae8e4', '2027-01-08 00:55:39.963', 0, '$argon2id$v=19$m=19456,t=2,p=1$0hWkutZKT6+8fsZEzTUJnw$9iNinAnEr8WGCoNS1UC0rLXYpNnu+cJlrNaPgxvC2+8', 'buyer,receiver,shelf_manager', '6cb93928-7713-4cd3-9d7b-9406b1003ece', 'north');
insert into `sessions` (`expiresAt`, `id`, `passwordFingerprint`, `previousTokenHash`, `storeId`, `tokenHash`, `userId`) values ('2027-02-07 00:55:39.492', '01a2f2cb-4ce2-748d-9ab6-af539e392538', 'bf3a6b61af753a3a64d7663b65da7a8544a38439b6d739976003c4a70107355a', NULL, '6cb93928-7713-4cd3-9d7b-9406b1003ece', '0560deadbff46d06fad49b870ae9d3d7393403610520a3bcbeeec8ee0adf72a2', 'fbcafe79-e1a3-440b-b9ae-f380d4cae8e4');
insert into `sessions` (`expiresAt`, `id`, `passwordFingerprint`, `previousTokenHash`, `storeId`, `tokenHash`, `userId`) values ('2027-02-07 00:55:39.498', '01a2f2cb-4ce9-73e7-a66d-b059c6b24b1f', 'bf3a6b61af753a3a64d7663b65da7a8544a38439b6d739976003c4a70107355a', NULL, '6cb93928-7713-4cd3-9d7b-9406b1003ece', '988b49e1bedfd0852d9008d2d63cb88c394b38cdd86f46ba038c9a3b7a4deebe', '5a598a6d-7fae-4a0f-9b88-1d545b35ff55');
insert into `sessions` (`expiresAt`, `id`, `passwordFingerprint`, `previousTokenHash`, `storeId`, `tokenHash`, `userId`) values ('2027-02-07 00:55:39.501', '01a2f2cb-4cec-7395-84fd-ac5b50ee751d', 'bf3a6b61af753a3a64d7663b65da7a8544a38439b6d739976003c4a70107355a', NULL, '6cb93928-7713-4cd3-9d7b-9406b1003ece', '97d3eeb22143bdd742ea52dede91021e8e83f9cb5acfd4223d269d3695243382', 'b08b9ad5-8fa7-4df6-9c7e-712905ab3f9a');
insert into `sessions` (`expiresAt`, `id`, `passwordFingerprint`, `previousTokenHash`, `storeId`, `tokenHash`, `userId`) values ('2027-02-07 00:55:39.504', '01a2f2cb-4cef-7175-916f-97dfb8b26b32', 'bf3a6b61af753a3a64d7663b65da7a8544a38439b6d739976003c4a70107355a', NULL, '1e2c9fc4-8255-488e-a287-132cd25c657e', '6cac6b6b8fa2c05dc4e1290f5e4ecac139e2260532db97b5157ab6f6fc88206d', '82be27ed-9b0c-46a4-a36b-41823b837e09');
insert into `sessions` (`expiresAt`, `id`, `passwordFingerprint`, `previousTokenHash`, `storeId`, `tokenHash`, `userId`) values ('2027-02-07 00:55:39.963', '01a2f2cb-4eba-73ac-bf93-b7028cce185a', 'bf3a6b61af753a3a64d7663b65da7a8544a38439b6d739976003c4a70107355a', NULL, '6cb93928-7713-4cd3-9d7b-9406b1003ece', 'b3f667ece1b4cc9b9c5c3c8eef8867a741e362843f00953657d14199982245eb', 'fbcafe79-e1a3-440b-b9ae-f380d4cae8e4');
insert into `products` (`brandName`, `deaSchedule`, `description`, `discontinued`, `equivalenceGroup`, `genericName`, `gtin`, `id`, `imageUrl`, `innerNdcs`, `itemNumber`, `manufacturer`, `name`, `ndc`, `packQty`, `rowNo`, `rx`, `serialized`, `size`, `unit`, `units`, `upc`) values (NULL, NULL, NULL, 0, 'LIDO', NULL, NULL, '26ac9412-878e-53ca-ae62-7734935d1788', NULL, '90117-400-99', '5000010', 'Alder Generics', 'LIDOCAINE 1% SINGLE-DOSE VIAL', '90117-400-25', 25, 10, 0, 1, '50 ML', 'ML', 50, '390117400252');
insert into `products` (`brandName`, `deaSchedule`, `description`, `discontinued`, `equivalenceGroup`, `genericName`, `gtin`, `id`, `imageUrl`, `innerNdcs`, `itemNumber`, `manufacturer`, `name`, `ndc`, `packQty`, `rowNo`, `rx`, `serialized`, `size`, `unit`, `units`, `upc`) values ('Statora', NULL, NULL, 0, 'ATOR', 'Atorvastatin Calcium', NULL, '343bd5f6-f4a6-59bb-b191-a995953229c3', NULL, '', '5000002', 'Cardona Labs', 'STATORA 20 MG TABLET', '0982-2008-02', 1, 2, 0, 1, '100 EA', 'EA', 100, '309822008028');
insert into `products` (`brandName`, `deaSchedule`, `description`, `discontinued`, `equivalenceGroup`, `genericName`, `gtin`, `id`, `imageUrl`, `innerNdcs`, `itemNumber`, `manufacturer`, `name`, `ndc`, `packQty`, `rowNo`, `rx`, `serialized`, `size`, `unit`, `units`, `upc`) values (NULL, NULL, NULL, 0, NULL, NULL, NULL, '42defeb3-e05d-5d89-8259-0ecd2ffa1958', NULL, '90117-272-11', '5000008', 'Alder Generics', 'RISPERIDONE 1 MG TABLET', '90117-272-01', 100, 8, 0, 1, '100 EA', 'EA', 100, '390117272019');
insert into `products` (`brandName`, `deaSchedule`, `description`, `discontinued`, `equivalenceGroup`, `genericName`, `gtin`, `id`, `imageUrl`, `innerNdcs`, `itemNumber`, `manufacturer`, `name`, `ndc`, `packQty`, `rowNo`, `rx`, `serialized`, `size`, `unit`, `units`, `upc`) values (NULL, NULL, NULL, 0, 'LIDO', NULL, NULL, '5aa37aef-2e7f-5c19-8efb-b55957e5b1b9', NULL, '90117-400-99', '5000009', 'Alder Generics', 'LIDOCAINE 1% MULTI-DOSE VIAL', '90117-400-01', 1, 9, 0, 1, '50 ML', 'ML', 50, '390117400016');
insert into `products` (`brandName`, `deaSchedule`, `description`, `discontinued`, `equivalenceGroup`, `genericName`, `gtin`, `id`, `imageUrl`, `innerNdcs`, `itemNumber`, `manufacturer`, `name`, `ndc`, `packQty`, `rowNo`, `rx`, `serialized`, `size`, `unit`, `units`, `upc`) values (NULL, NULL, NULL, 1, NULL, NULL, NULL, '8b1b4d95-cc0e-5786-bc16-5a240d661551', NULL, '', '5000005', 'Alder Generics', 'RANITIDINE 150 MG TABLET', '90243-115-01', 1, 5, 0, 1, '100 EA', 'EA', 100, '390243115013');
insert into `products` (`brandName`, `deaSchedule`, `description`, `discontinued`, `equivalenceGroup`, `genericName`, `gtin`, `id`, `imageUrl`, `innerNdcs`, `itemNumber`, `manufacturer`, `name`, `ndc`, `packQty`, `rowNo`, `rx`, `serialized`, `size`, `unit`, `units`, `upc`) values (NULL, NULL, NULL, 0, NULL, NULL, NULL, 'a407296a-89df-597b-91df-90b0dc0e7dd7', NULL, '', '5000007', 'Alder Generics', 'IBUPROFEN 200 MG TABLET', '92704-208-01', 1, 7, 0, 0, '100 EA', 'EA', 100, '392704208012');
insert into `products` (`brandName`, `deaSchedule`, `description`, `discontinued`, `equivalenceGroup`, `genericName`, `gtin`, `id`, `imageUrl`, `innerNdcs`, `itemNumber`, `manufacturer`, `name`, `ndc`, `packQty`, `rowNo`, `rx`, `serialized`, `size`, `unit`, `units`, `upc`) values (NULL, 'CII', NULL, 0, NULL, NULL, NULL, 'b7a02d46-0548-571e-b8a5-ddb0b4b172c4', NULL, '', '5000006', 'Alder Generics', 'OXYCODONE HCL 5 MG TABLET', '90243-116-01', 1, 6, 0, 1, '100 EA', 'EA', 100, '390243116010');
insert into `products` (`brandName`, `deaSchedule`, `description`, `discontinued`, `equivalenceGroup`, `genericName`, `gtin`, `id`, `imageUrl`, `innerNdcs`, `itemNumber`, `manufacturer`, `name`, `ndc`, `packQty`, `rowNo`, `rx`, `serialized`, `size`, `unit`, `units`, `upc`) values (NULL, NULL, NULL, 0, 'LISI', NULL, NULL, 'c2252102-470c-5ef8-880f-f63efc288f97', NULL, '', '5000003', 'Alder Generics', 'LISINOPRIL 10 MG TABLET', '91560-0570-1', 1, 3, 0, 1, '100 EA', 'EA', 100, '391560057017');
insert into `products` (`brandName`, `deaSchedule`, `description`, `discontinued`, `equivalenceGroup`, `genericName`, `gtin`, `id`, `imageUrl`, `innerNdcs`, `itemNumber`, `manufacturer`, `name`, `ndc`, `packQty`, `rowNo`, `rx`, `serialized`, `size`, `unit`, `units`, `upc`) values (NULL, NULL, NULL, 0, 'LISI', NULL, NULL, 'fc6d5c4a-bb40-584f-930a-6608f5b2f36e', NULL, '', '5000004', 'Alder Generics', 'PRILEX 10 MG TABLET', '90243-114-01', 1, 4, 0, 1, '100 EA', 'EA', 100, '390243114016');
insert into `products` (`brandName`, `deaSchedule`, `description`, `discontinued`, `equivalenceGroup`, `genericName`, `gtin`, `id`, `imageUrl`, `innerNdcs`, `itemNumber`, `manufacturer`, `name`, `ndc`, `packQty`, `rowNo`, `rx`, `serialized`, `size`, `unit`, `units`, `upc`) values (NULL, NULL, NULL, 0, 'ATOR', NULL, NULL, 'ff7fa44e-04ae-5caf-8288-44059a1cd800', NULL, '', '5000001', 'Alder Generics', 'ATORVASTATIN 20 MG TABLET', '90117-326-01', 1, 1, 0, 1, '100 EA', 'EA', 100, '390117326019');
insert into `stock` (`productId`, `qtyAvailable`) values ('26ac9412-878e-53ca-ae62-7734935d1788', 900);
insert into `stock` (`productId`, `qtyAvailable`) values ('343bd5f6-f4a6-59bb-b191-a995953229c3', 900);
insert into `stock` (`productId`, `qtyAvailable`) values ('42defeb3-e05d-5d89-8259-0ecd2ffa1958', 900);
insert into `stock` (`productId`, `qtyAvailable`) values ('5aa37aef-2e7f-5c19-8efb-b55957e5b1b9', 900);
insert into `stock` (`productId`, `qtyAvailable`) values ('8b1b4d95-cc0e-5786-bc16-5a240d661551', 900);
insert into `stock` (`productId`, `qtyAvailable`) values ('a407296a-89df-597b-91df-90b0dc0e7dd7', 900);
insert into `stock` (`productId`, `qtyAvailable`) values ('b7a02d46-0548-571e-b8a5-ddb0b4b172c4', 900);
insert into `stock` (`productId`, `qtyAvailable`) values ('c2252102-470c-5ef8-880f-f63efc288f97', 900);
insert into `stock` (`productId`, `qtyAvailable`) values ('fc6d5c4a-bb40-584f-930a-6608f5b2f36e', 0);
insert into `stock` (`productId`, `qtyAvailable`) values ('ff7fa44e-04ae-5caf-8288-44059a1cd800', 900);
insert into `prices` (`productId`, `tier`, `unitPrice`) values ('26ac9412-878e-53ca-ae62-7734935d1788', 'standard', '30.00');
insert into `prices` (`productId`, `tier`, `unitPrice`) values ('343bd5f6-f4a6-59bb-b191-a995953229c3', 'standard', '19.99');
insert into `prices` (`productId`, `tier`, `unitPrice`) values ('42defeb3-e05d-5d89-8259-0ecd2ffa1958', 'standard', '10.00');
insert into `prices` (`productId`, `tier`, `unitPrice`) values ('5aa37aef-2e7f-5c19-8efb-b55957e5b1b9', 'standard', '5.00');
insert into `prices` (`productId`, `tier`, `unitPrice`) values ('8b1b4d95-cc0e-5786-bc16-5a240d661551', 'standard', '10.00');
insert into `prices` (`productId`, `tier`, `unitPrice`) values ('a407296a-89df-597b-91df-90b0dc0e7dd7', 'standard', '3.10');
insert into `prices` (`productId`, `tier`, `unitPrice`) values ('b7a02d46-0548-571e-b8a5-ddb0b4b172c4', 'standard', '10.00');
insert into `prices` (`productId`, `tier`, `unitPrice`) values ('c2252102-470c-5ef8-880f-f63efc288f97', 'standard', '4.35');
insert into `prices` (`productId`, `tier`, `unitPrice`) values ('fc6d5c4a-bb40-584f-930a-6608f5b2f36e', 'standard', '3.00');
insert into `prices` (`productId`, `tier`, `unitPrice`) values ('ff7fa44e-04ae-5caf-8288-44059a1cd800', 'standard', '4.50');
insert into `promotions` (`createdAt`, `endsAt`, `id`, `startsAt`, `title`) values ('2027-01-08 00:55:39.614', '2027-01-18', '9e281cb6-efee-4f08-899f-63f409af0411', '2027-01-06', 'Heart health');
insert into `promotion_items` (`productId`, `promoPrice`, `promotionId`) values ('343bd5f6-f4a6-59bb-b191-a995953229c3', '15.00', '9e281cb6-efee-4f08-899f-63f409af0411');
insert into `orders` (`createdAt`, `createdBy`, `id`, `listedAt`, `name`, `note`, `poNumber`, `status`, `storeId`, `submittedAt`, `updatedAt`) values ('2027-01-08 00:55:39.632', 'fbcafe79-e1a3-440b-b9ae-f380d4cae8e4', '01a2f2cb-4d6f-750b-93f4-fd9143df5d53', '2027-01-08 00:55:39.660', 'Last week', NULL, NULL, 'invoiced', '6cb93928-7713-4cd3-9d7b-9406b1003ece', '2027-01-08 00:55:39.660', '2027-01-08 00:55:39.674');
insert into `orders` (`createdAt`, `createdBy`, `id`, `listedAt`, `name`, `note`, `poNumber`, `status`, `storeId`, `submittedAt`, `updatedAt`) values ('2027-01-08 00:55:39.801', 'fbcafe79-e1a3-440b-b9ae-f380d4cae8e4', '01a2f2cb-4e18-729d-b378-119ba8b588e3', '2027-01-08 00:55:39.801', 'Restock', NULL, NULL, 'draft', '6cb93928-7713-4cd3-9d7b-9406b1003ece', NULL, '2027-01-08 00:55:39.809');
insert into `orders` (`createdAt`, `createdBy`, `id`, `listedAt`, `name`, `note`, `poNumber`, `status`, `storeId`, `submittedAt`, `updatedAt`) values ('2027-01-08 00:55:39.816', 'fbcafe79-e1a3-440b-b9ae-f380d4cae8e4', '01a2f2cb-4e28-7520-afd6-2d43504eec43', '2027-01-08 00:55:39.816', 'Mistake', NULL, NULL, 'draft', '6cb93928-7713-4cd3-9d7b-9406b1003ece', NULL, '2027-01-08 00:55:39.823');
insert into `orders` (`createdAt`, `createdBy`, `id`, `listedAt`, `name`, `note`, `poNumber`, `status`, `storeId`, `submittedAt`, `updatedAt`) values ('2027-01-08 00:55:39.829', 'fbcafe79-e1a3-440b-b9ae-f380d4cae8e4', '01a2f2cb-4e35-7039-bb51-e67e1f29c8fa', '2027-01-08 00:55:40.132', 'Rush', NULL, NULL, 'submitted', '6cb93928-7713-4cd3-9d7b-9406b1003ece', '2027-01-08 00:55:40.132', '2027-01-08 00:55:40.132');
insert into `order_lines` (`id`, `orderId`, `productId`, `qty`, `status`, `unitPrice`) values ('01a2f2cb-4d7c-70c0-8e5f-53d833d25b27', '01a2f2cb-4d6f-750b-93f4-fd9143df5d53', 'a407296a-89df-597b-91df-90b0dc0e7dd7', 4, 'in_stock', '3.10');
insert into `order_lines` (`id`, `orderId`, `productId`, `qty`, `status`, `unitPrice`) values ('01a2f2cb-4d7c-70c0-8e5f-4ccd6211b054', '01a2f2cb-4d6f-750b-93f4-fd9143df5d53', 'ff7fa44e-04ae-5caf-8288-44059a1cd800', 3, 'in_stock', '4.50');
insert into `order_lines` (`id`, `orderId`, `productId`, `qty`, `status`, `unitPrice`) values ('01a2f2cb-4e20-7525-b222-047bb0bc1a12', '01a2f2cb-4e18-729d-b378-119ba8b588e3', '343bd5f6-f4a6-59bb-b191-a995953229c3', 1, 'in_stock', '15.00');
insert into `order_lines` (`id`, `orderId`, `productId`, `qty`, `status`, `unitPrice`) values ('01a2f2cb-4e20-7525-b222-002b780dcbe6', '01a2f2cb-4e18-729d-b378-119ba8b588e3', 'a407296a-89df-597b-91df-90b0dc0e7dd7', 1, 'in_stock', '3.10');
insert into `order_lines` (`id`, `orderId`, `productId`, `qty`, `status`, `unitPrice`) values ('01a2f2cb-4e20-7525-b221-fc183343a7cd', '01a2f2cb-4e18-729d-b378-119ba8b588e3', 'ff7fa44e-04ae-5caf-8288-44059a1cd800', 3, 'in_stock', '4.50');
insert into `order_lines` (`id`, `orderId`, `productId`, `qty`, `status`, `unitPrice`) values ('01a2f2cb-4e2f-71fc-92c9-a1aa5019d886', '01a2f2cb-4e28-7520-afd6-2d43504eec43', 'a407296a-89df-597b-91df-90b0dc0e7dd7', 1, 'in_stock', '3.10');
insert into `order_lines` (`id`, `orderId`, `productId`, `qty`, `status`, `unitPrice`) values ('01a2f2cb-4e3c-74ab-a854-8e867ac48568', '01a2f2cb-4e35-7039-bb51-e67e1f29c8fa', 'a407296a-89df-597b-91df-90b0dc0e7dd7', 1, 'in_stock', '3.10');
insert into `invoices` (`date`, `id`, `number`, `orderId`, `storeId`, `total`) values ('2027-01-01', '01a2f2cb-4da6-70b1-9aea-5e4e1c161f96', '9000', '01a2f2cb-4d6f-750b-93f4-fd9143df5d53', '6cb93928-7713-4cd3-9d7b-9406b1003ece', '25.90');
insert into `invoices` (`date`, `id`, `number`, `orderId`, `storeId`, `total`) values ('2027-01-08', '01a2f2cb-4dee-76ed-a609-ef0922b04e1a', '9001', NULL, '6cb93928-7713-4cd3-9d7b-9406b1003ece', '50.09');
insert into `totes` (`barcode`, `id`, `invoiceId`, `status`) values ('TOTE-1', '01a2f2cb-4da7-74db-a4b4-15381b448d16', '01a2f2cb-4da6-70b1-9aea-5e4e1c161f96', 'received');
insert into `totes` (`barcode`, `id`, `invoiceId`, `status`) values ('TOTE-2', '01a2f2cb-4da9-7420-9800-1dcd07bcb180', '01a2f2cb-4da6-70b1-9aea-5e4e1c161f96', 'received');
insert into `totes` (`barcode`, `id`, `invoiceId`, `status`) values ('TOTE-A', '01a2f2cb-4def-75ea-9938-ae2d24afe68d', '01a2f2cb-4dee-76ed-a609-ef0922b04e1a', 'expected');
insert into `totes` (`barcode`, `id`, `invoiceId`, `status`) values ('TOTE-B', '01a2f2cb-4df0-7599-a440-748bfdad00a7', '01a2f2cb-4dee-76ed-a609-ef0922b04e1a', 'expected');
insert into `totes` (`barcode`, `id`, `invoiceId`, `status`) values ('TOTE-C', '01a2f2cb-4df1-7087-88eb-b5bb17ceb360', '01a2f2cb-4dee-76ed-a609-ef0922b04e1a', 'expected');
insert into `invoice_lines` (`invoiceId`, `lineNo`, `productId`, `qtyShipped`, `toteId`, `unitPrice`) values ('01a2f2cb-4da6-70b1-9aea-5e4e1c161f96', 1, 'ff7fa44e-04ae-5caf-8288-44059a1cd800', 3, '01a2f2cb-4da7-74db-a4b4-15381b448d16', '4.50');
insert into `invoice_lines` (`invoiceId`, `lineNo`, `productId`, `qtyShipped`, `toteId`, `unitPrice`) values ('01a2f2cb-4da6-70b1-9aea-5e4e1c161f96', 2, 'a407296a-89df-597b-91df-90b0dc0e7dd7', 4, '01a2f2cb-4da9-7420-9800-1dcd07bcb180', '3.10');
insert into `invoice_lines` (`invoiceId`, `lineNo`, `productId`, `qtyShipped`, `toteId`, `unitPrice`) values ('01a2f2cb-4dee-76ed-a609-ef0922b04e1a', 1, 'ff7fa44e-04ae-5caf-8288-44059a1cd800', 2, '01a2f2cb-4def-75ea-9938-ae2d24afe68d', '4.50');
insert into `invoice_lines` (`invoiceId`, `lineNo`, `productId`, `qtyShipped`, `toteId`, `unitPrice`) values ('01a2f2cb-4dee-76ed-a609-ef0922b04e1a', 2, 'c2252102-470c-5ef8-880f-f63efc288f97', 2, '01a2f2cb-4def-75ea-9938-ae2d24afe68d', '4.35');
insert into `invoice_lines` (`invoiceId`, `lineNo`, `productId`, `qtyShipped`, `toteId`, `unitPrice`) values ('01a2f2cb-4dee-76ed-a609-ef0922b04e1a', 3, 'a407296a-89df-597b-91df-90b0dc0e7dd7', 4, '01a2f2cb-4df0-7599-a440-748bfdad00a7', '3.10');
insert into `invoice_lines` (`invoiceId`, `lineNo`, `productId`, `qtyShipped`, `toteId`, `unitPrice`) values ('01a2f2cb-4dee-76ed-a609-ef0922b04e1a', 4, '343bd5f6-f4a6-59bb-b191-a995953229c3', 1, '01a2f2cb-4df1-7087-88eb-b5bb17ceb360', '19.99');
insert into `receipts` (`createdAt`, `id`, `isRecount`, `note`, `receivedAt`, `toteId`, `unknownItems`, `userId`) values ('2027-01-08 00:55:39.709', '01a2f2cb-4db8-7484-ba01-dd91f38771ec', 0, 'One missing', '2027-01-08 00:55:39.709', '01a2f2cb-4da7-74db-a4b4-15381b448d16', '[{\"code\":\"012345678905\",\"note\":\"A box of gloves\"}]', 'fbcafe79-e1a3-440b-b9ae-f380d4cae8e4');
insert into `receipts` (`createdAt`, `id`, `isRecount`, `note`, `receivedAt`, `toteId`, `unknownItems`, `userId`) values ('2027-01-08 00:55:39.728', '01a2f2cb-4dcc-7119-a69c-f2684c0acaf4', 1, NULL, '2027-01-08 00:55:39.727', '01a2f2cb-4da7-74db-a4b4-15381b448d16', '[]', '5a598a6d-7fae-4a0f-9b88-1d545b35ff55');
insert into `receipts` (`createdAt`, `id`, `isRecount`, `note`, `receivedAt`, `toteId`, `unknownItems`, `userId`) values ('2027-01-08 00:55:39.742', '01a2f2cb-4ddc-772b-b277-34b4b6bab3f6', 0, NULL, '2027-01-08 00:55:39.742', '01a2f2cb-4da9-7420-9800-1dcd07bcb180', '[]', 'fbcafe79-e1a3-440b-b9ae-f380d4cae8e4');
insert into `receipt_lines` (`damagedQty`, `expectedQty`, `id`, `note`, `overage`, `productId`, `receiptId`, `receivedQty`, `units`) values (0, 3, '01a2f2cb-4dbd-76bc-9566-0d345f305f5b', NULL, 0, 'ff7fa44e-04ae-5caf-8288-44059a1cd800', '01a2f2cb-4db8-7484-ba01-dd91f38771ec', 2, '[{\"lot\":\"AB17\",\"serial\":\"S1\",\"expiry\":\"2035-05-31\",\"qty\":1},{\"lot\":\"AB17\",\"serial\":\"S2\",\"expiry\":\"2035-05-31\",\"qty\":1}]');
insert into `receipt_lines` (`damagedQty`, `expectedQty`, `id`, `note`, `overage`, `productId`, `receiptId`, `receivedQty`, `units`) values (0, 3, '01a2f2cb-4dd0-7139-b4fe-4191c47b78eb', NULL, 0, 'ff7fa44e-04ae-5caf-8288-44059a1cd800', '01a2f2cb-4dcc-7119-a69c-f2684c0acaf4', 2, '[{\"lot\":\"AB17\",\"serial\":\"S1\",\"expiry\":\"2035-05-31\",\"qty\":1}]');
insert into `receipt_lines` (`damagedQty`, `expectedQty`, `id`, `note`, `overage`, `productId`, `receiptId`, `receivedQty`, `units`) values (1, 4, '01a2f2cb-4dde-7686-ad07-8a0d3b37228a', NULL, 0, 'a407296a-89df-597b-91df-90b0dc0e7dd7', '01a2f2cb-4ddc-772b-b277-34b4b6bab3f6', 4, '[{\"lot\":\"IB4\",\"serial\":null,\"expiry\":\"2034-01-31\",\"qty\":4}]');
insert into `claims` (`amount`, `id`, `receiptId`, `status`) values ('4.50', '01a2f2cb-4dbe-75bb-9861-d93f2a44f99c', '01a2f2cb-4db8-7484-ba01-dd91f38771ec', 'open');
insert into `claims` (`amount`, `id`, `receiptId`, `status`) values ('3.10', '01a2f2cb-4ddf-7539-a19c-7c679a0a80e5', '01a2f2cb-4ddc-772b-b277-34b4b6bab3f6', 'credited');
insert into `label_batches` (`createdAt`, `createdBy`, `id`, `name`, `showPrice`, `status`, `storeId`, `updatedAt`) values ('2027-01-08 00:55:39.843', 'fbcafe79-e1a3-440b-b9ae-f380d4cae8e4', '01a2f2cb-4e43-7698-bd97-5c4a145dd80a', 'Aisle 4', 0, 'open', '6cb93928-7713-4cd3-9d7b-9406b1003ece', '2027-01-08 00:55:39.852');
insert into `label_batches` (`createdAt`, `createdBy`, `id`, `name`, `showPrice`, `status`, `storeId`, `updatedAt`) values ('2027-01-08 00:55:39.865', 'fbcafe79-e1a3-440b-b9ae-f380d4cae8e4', '01a2f2cb-4e58-74b9-8eab-7fed7415f49e', 'Front', 0, 'open', '6cb93928-7713-4cd3-9d7b-9406b1003ece', '2027-01-08 00:55:39.879');
insert into `label_batches` (`createdAt`, `createdBy`, `id`, `name`, `showPrice`, `status`, `storeId`, `updatedAt`) values ('2027-01-08 00:55:39.885', 'fbcafe79-e1a3-440b-b9ae-f380d4cae8e4', '01a2f2cb-4e6d-72d5-9972-522ad0c63703', 'Old signs', 0, 'open', '6cb93928-7713-4cd3-9d7b-9406b1003ece', '2027-01-08 00:55:39.898');
insert into `label_items` (`batchId`, `copies`, `id`, `productId`) values ('01a2f2cb-4e43-7698-bd97-5c4a145dd80a', 3, 2, 'c2252102-470c-5ef8-880f-f63efc288f97');
insert into `label_items` (`batchId`, `copies`, `id`, `productId`) values ('01a2f2cb-4e43-7698-bd97-5c4a145dd80a', 3, 1, 'ff7fa44e-04ae-5caf-8288-44059a1cd800');
insert into `label_items` (`batchId`, `copies`, `id`, `productId`) values ('01a2f2cb-4e58-74b9-8eab-7fed7415f49e', 1, 3, 'a407296a-89df-597b-91df-90b0dc0e7dd7');
insert into `label_items` (`batchId`, `copies`, `id`, `productId`) values ('01a2f2cb-4e58-74b9-8eab-7fed7415f49e', 1, 4, 'c2252102-470c-5ef8-880f-f63efc288f97');
insert into `label_items` (`batchId`, `copies`, `id`, `productId`) values ('01a2f2cb-4e6d-72d5-9972-522ad0c63703', 1, 5, 'a407296a-89df-597b-91df-90b0dc0e7dd7');
insert into `articles` (`body`, `checkAllLots`, `classification`, `createdAt`, `id`, `isTerminated`, `kind`, `lotNumbers`, `publishedAt`, `recallNumber`, `title`) values ('<p>Totes wait at the depot.</p>', 0, NULL, '2027-01-08 00:55:39.625', '01d7f088-40a6-4f69-a660-7b54c7152af8', 0, 'news', '', '2027-01-07 00:55:39.620', NULL, 'Winter routes');
insert into `articles` (`body`, `checkAllLots`, `classification`, `createdAt`, `id`, `isTerminated`, `kind`, `lotNumbers`, `publishedAt`, `recallNumber`, `title`) values ('<p>Totes wait at the depot.</p>', 0, NULL, '2027-01-08 00:55:39.772', '70fc367f-9189-4944-aa77-88b1d28c02b1', 0, 'recall', 'AB17', '2027-01-07 00:55:39.769', NULL, 'Recall of ATORVASTATIN 20 MG TABLET');
insert into `articles` (`body`, `checkAllLots`, `classification`, `createdAt`, `id`, `isTerminated`, `kind`, `lotNumbers`, `publishedAt`, `recallNumber`, `title`) values ('<p>Totes wait at the depot.</p>', 0, NULL, '2027-01-08 00:55:39.778', 'f0c11321-6d09-41fb-b624-00bd46c1ea0b', 0, 'recall', 'IB4', '2027-01-07 00:55:39.775', NULL, 'Recall of IBUPROFEN 200 MG TABLET');
insert into `article_products` (`articleId`, `productId`) values ('70fc367f-9189-4944-aa77-88b1d28c02b1', 'ff7fa44e-04ae-5caf-8288-44059a1cd800');
insert into `article_products` (`articleId`, `productId`) values ('f0c11321-6d09-41fb-b624-00bd46c1ea0b', 'a407296a-89df-597b-91df-90b0dc0e7dd7');
insert into `recall_acknowledgements` (`acknowledgedAt`, `articleId`, `qtyFound`, `storeId`, `userId`) values ('2027-01-08 00:55:39.786', 'f0c11321-6d09-41fb-b624-00bd46c1ea0b', 3, '6cb93928-7713-4cd3-9d7b-9406b1003ece', '5a598a6d-7fae-4a0f-9b88-1d545b35ff55');
