import { withCommas } from '@amberline/rules/words';
import express from 'express';
import { Refusal } from './errors.js';

// Parsing takes time and memory by the value. 4 MB of real items has fewer than this, but 4 MB of
// "{}," has five times as many.
const MAX_MARKS = 500_000;
const [COMMA, BRACKET, BRACE] = Buffer.from(',[{');

const refuseTooManyValues = (_req, _res, bytes) => {
  let marks = 0;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    marks += byte === COMMA || byte === BRACKET || byte === BRACE ? 1 : 0;
  }
  if (marks > MAX_MARKS) {
    throw new Refusal(
      413,
      'too_large',
      `A request can hold up to ${withCommas(MAX_MARKS)} commas and opening brackets.`,
    );
  }
};

export const jsonBody = express.json({
  limit: '4mb',
  verify: refuseTooManyValues,
});
