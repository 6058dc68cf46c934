import { randomUUID } from 'node:crypto';
import argon2 from 'argon2';

// OWASP's first choice for Argon2id.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export const hashPassword = password => argon2.hash(password, COST);

export const isPassword = async (passwordHash, password) => {
  if (!passwordHash?.startsWith('$argon2')) {
    // Takes as long as a real check, so that timing doesn't tell which usernames exist.
    await hashPassword(randomUUID());
    return false;
  }
  return argon2.verify(passwordHash, password);
};
