import { MAX_UPLOAD_BYTES, UPLOAD_TOO_LARGE } from '@amberline/rules/limits';
import multer from 'multer';
import { z } from 'zod';
import { badInput, Refusal } from '../http/errors.js';
import { parse } from '../http/input.js';
import { readOrderFile } from './readOrderFile.js';

const column = z.coerce.number().int().min(0).optional();
const columnsBody = z.object({ codeColumn: column, qtyColumn: column });

const readForm = multer({
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10 },
}).single('file');

const receiveFile = (req, res, next) =>
  readForm(req, res, error => {
    if (error?.code === 'LIMIT_FILE_SIZE') {
      next(new Refusal(413, 'too_large', UPLOAD_TOO_LARGE));
    } else {
      next(
        error || !req.file
          ? badInput('Send one file, as the form field "file".')
          : undefined,
      );
    }
  });

export const uploadRoutes = (router, context) => {
  router.post('/orders/upload', receiveFile, async (req, res) => {
    res.json(
      await readOrderFile(
        context,
        req.store,
        req.file.buffer,
        parse(columnsBody, req.body),
      ),
    );
  });
};
