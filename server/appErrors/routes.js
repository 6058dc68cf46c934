// Where the app reports its own bugs. It needs no token, since a bug may be what stops a sign-in.
import { MAX_ERROR_TEXT_LENGTH } from '@amberline/rules/limits';
import express from 'express';
import rateLimiter from 'rate-limiter-flexible';
import { z } from 'zod';
import { Refusal } from '../http/errors.js';
import { parse } from '../http/input.js';

const REPORTS_PER_ADDRESS = 60;
const SECONDS = 3600;

const text = z.string().max(MAX_ERROR_TEXT_LENGTH);

const reportBody = z.object({
  message: text,
  stack: text.optional(),
  device: text.optional(),
});

export const appErrorRoutes = (router, { logger }) => {
  const reports = new rateLimiter.RateLimiterMemory({
    points: REPORTS_PER_ADDRESS,
    duration: SECONDS,
  });

  router.post(
    '/app-errors',
    express.json({ limit: '1mb' }),
    async (req, res) => {
      await reports.consume(req.ip).catch(() => {
        throw new Refusal(
          429,
          'too_many_reports',
          'Too many reports from this address. Try again later.',
        );
      });
      logger.error({ report: parse(reportBody, req.body) }, 'app error');
      res.status(204).end();
    },
  );
};
