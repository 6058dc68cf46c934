// Fills an empty database. The fixtures count in days from now, so they never go stale.
import { subDays } from 'date-fns/subDays';
import { v7 as uuid } from 'uuid';
import { importDrugNames } from '../server/catalog/importDrugNames.js';
import { dateIn, fixture } from './fixtures/index.js';
import { loadDeliveries } from './loadDeliveries.js';
import { ORIGIN } from './settings.js';

const loadAccounts = async wholesaler => {
  for (const { accountNumber, users, ...store } of fixture('stores')) {
    await wholesaler('PUT', `/stores/${accountNumber}`, store);
    for (const { username, ...user } of users) {
      await wholesaler('PUT', `/users/${username}`, { accountNumber, ...user });
    }
  }
};

const loadProducts = async db => {
  for (const { prices, qtyAvailable, picture, ...product } of fixture(
    'products',
  )) {
    const id = uuid();
    await db('products').insert({
      id,
      ...product,
      imageUrl: picture && `${ORIGIN}/pictures/${picture}.png`,
    });
    await db('stock').insert({ productId: id, qtyAvailable });
    await db('prices').insert(
      Object.entries(prices).map(([tier, unitPrice]) => ({
        productId: id,
        tier,
        unitPrice,
      })),
    );
  }
};

const loadPromotions = async wholesaler => {
  for (const { startsInDays, endsInDays, ...promotion } of fixture(
    'promotions',
  )) {
    await wholesaler('PUT', `/promotions/${uuid()}`, {
      ...promotion,
      startsAt: dateIn(startsInDays),
      endsAt: dateIn(endsInDays),
    });
  }
};

const loadArticles = async wholesaler => {
  for (const { daysAgo, ...article } of fixture('articles')) {
    await wholesaler('PUT', `/articles/${uuid()}`, {
      ...article,
      publishedAt: subDays(Date.now(), daysAgo),
    });
  }
};

// Written straight to the tables, as the portal would.
const loadOrders = async db => {
  for (const { username, daysAgo, lines, ...order } of fixture('orders')) {
    const user = await db('users').where({ username }).first();
    const createdAt = subDays(Date.now(), daysAgo);
    const submittedAt = order.status === 'draft' ? null : createdAt;
    const id = uuid();
    await db('orders').insert({
      id,
      ...order,
      storeId: user.storeId,
      createdBy: user.id,
      createdAt,
      submittedAt,
      updatedAt: createdAt,
      listedAt: createdAt,
    });
    for (const { itemNumber, qty, unitPrice } of lines) {
      const product = await db('products').where({ itemNumber }).first();
      await db('order_lines').insert({
        id: uuid(),
        orderId: id,
        productId: product.id,
        qty,
        unitPrice,
      });
    }
  }
};

export const loadFixtures = async (db, wholesaler) => {
  await loadAccounts(wholesaler);
  await loadProducts(db);
  await importDrugNames(
    db,
    new URL('./fixtures/drug-names.txt', import.meta.url),
  );
  await loadPromotions(wholesaler);
  await loadArticles(wholesaler);
  await loadOrders(db);
  await loadDeliveries(db, wholesaler);
};
