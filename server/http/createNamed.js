import { datedName } from '@amberline/rules/calendar';
import { nameInput } from '@amberline/rules/inputs';
import { z } from 'zod';
import { insertIfNew } from '../database.js';
import { newIdInput, parse } from './input.js';
import { newIdFor, writeOnce } from './writeOnce.js';

// The app makes the id, so that it can start one offline.
const createBody = z.object({
  id: newIdInput.optional(),
  name: nameInput.optional(),
});

/** Starts an empty draft or batch for the caller's store, and answers its id. */
export const createNamed = async (db, req, { table, namePrefix }) => {
  const { id = newIdFor(req), name = datedName(namePrefix, req.store.today) } =
    parse(createBody, req.body);
  await writeOnce(db, req, trx =>
    insertIfNew(trx, table, {
      id,
      name,
      storeId: req.store.id,
      createdBy: req.user.id,
    }),
  );
  return id;
};
