import * as argon2 from '@node-rs/argon2';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';

// OWASP's first choice for Argon2id.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

const ARGON2_HASH = /^\$argon2(id|i|d)\$/;
// At a cost of 4 to 16. Each step past that doubles a check that already takes seconds.
const BCRYPT_HASH = /^\$2[aby]\$(0[4-9]|1[0-6])\$[./A-Za-z0-9]{53}$/;

// bcrypt is slow, and Node's four worker threads also compress every reply.
const inBcryptTurn = pLimit(2);

export const hashPassword = password => argon2.hash(password, COST);

/** Answers null for a hash that can't be read. */
export const isPassword = async (passwordHash, password) => {
  if (BCRYPT_HASH.test(passwordHash)) {
    // PHP's $2y$ is $2b$ by another name.
    return inBcryptTurn(() =>
      bcrypt.compare(
        password,
        passwordHash.replace(/^\$2y/, () => '$2b'),
      ),
    );
  }
  return ARGON2_HASH.test(passwordHash)
    ? argon2.verify(passwordHash, password).catch(() => null)
    : null;
};
