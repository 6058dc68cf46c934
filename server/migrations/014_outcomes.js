const OPTIONS =
  'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_ci';

// What became of an order, and what an invoice bills besides goods.
// The columns that the portal's tables gain are invisible, as in 007.
export default [
  `ALTER TABLE orders
    ADD orderNumber VARCHAR(40) INVISIBLE,
    ADD deliveryDate DATE INVISIBLE,
    ADD reason VARCHAR(1000) INVISIBLE`,
  `ALTER TABLE order_lines
    ADD confirmedQty INT INVISIBLE,
    ADD reason VARCHAR(1000) INVISIBLE`,
  `CREATE TABLE dismissed_shorts (
    storeId CHAR(36) CHARACTER SET ascii NOT NULL,
    orderId CHAR(36) CHARACTER SET ascii NOT NULL,
    productId CHAR(36) CHARACTER SET ascii NOT NULL,
    dismissedQty INT NOT NULL,
    PRIMARY KEY (storeId, orderId, productId),
    FOREIGN KEY (orderId, productId) REFERENCES order_lines (orderId, productId) ON DELETE CASCADE
  ) ${OPTIONS}`,

  'ALTER TABLE invoices ADD dueDate DATE INVISIBLE',
  // An item number, which is how the ERP and the portal name a product.
  'ALTER TABLE invoice_lines ADD substituteFor VARCHAR(20) INVISIBLE',
  `CREATE TABLE invoice_charges (
    invoiceId CHAR(36) CHARACTER SET ascii NOT NULL,
    lineNo INT NOT NULL,
    description VARCHAR(200) NOT NULL,
    amount DECIMAL(10, 2) NOT NULL,
    PRIMARY KEY (invoiceId, lineNo),
    FOREIGN KEY (invoiceId) REFERENCES invoices (id) ON DELETE CASCADE
  ) ${OPTIONS}`,
];
