export default [
  // A row that a store's claims of serials take in turn. The store's own won't do, since whoever
  // is adding an order or an invoice holds that one.
  `CREATE TABLE serial_locks (
    storeId CHAR(36) CHARACTER SET ascii PRIMARY KEY
  ) ENGINE=InnoDB`,
];
