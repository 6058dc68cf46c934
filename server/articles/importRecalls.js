// Imports openFDA's drug enforcement download. A report always gets the same id, so the
// import can be run again, and should be whenever the download or the catalog changes.
import { readFile } from 'node:fs/promises';
import { toNdc11 } from '@amberline/rules/ndc';
import { unzipSync } from 'fflate';
import chunk from 'lodash/chunk.js';
import escape from 'lodash/escape.js';
import groupBy from 'lodash/groupBy.js';
import truncate from 'lodash/truncate.js';
import uniqBy from 'lodash/uniqBy.js';
import { v5 as uuidFromName } from 'uuid';
import { z } from 'zod';
import { createLiveIndex } from '../catalog/liveIndex.js';
import { inTransaction } from '../database.js';
import { badFile } from '../files/errors.js';
import { isOfType } from '../files/readTable.js';
import { parse } from '../http/input.js';
import { findLots } from './findLots.js';
import { findNdcs, findNdcStarts } from './findNdcs.js';
import { saveArticles } from './saveArticles.js';

// Some reports pass 100,000 characters, so a batch is kept small.
const REPORTS_PER_BATCH = 100;
const REPORTS_PER_PROGRESS = 2000;

const text = z
  .string()
  .nullish()
  .transform(value => value ?? '');

const shortText = text.pipe(z.string().max(40));

const downloadSchema = z.object({
  results: z.array(
    z.object({
      status: z.string(),
      product_description: z.string(),
      report_date: z
        .string()
        .transform(date => date.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'))
        .pipe(z.iso.date('Expected a date as YYYYMMDD.')),
      recall_number: shortText,
      event_id: text,
      classification: shortText,
      recalling_firm: text,
      reason_for_recall: text,
      code_info: text,
      more_code_info: text,
    }),
    "This is not openFDA's drug enforcement download.",
  ),
});

const readJson = bytes => {
  try {
    const [json] = isOfType(bytes, 'zip')
      ? Object.values(
          unzipSync(bytes, {
            filter: ({ name }) => /^[^_].*\.json$/.test(name),
          }),
        )
      : [bytes];
    return JSON.parse(new TextDecoder().decode(json));
  } catch (error) {
    throw badFile(
      `The file is not UTF-8 JSON, or a zip of it: ${error.message}`,
    );
  }
};

/** Answers with a function that gives the ids of the products that a text names. */
const openProductFinder = async db => {
  const catalog = createLiveIndex(db);
  await catalog.refresh();
  const packages = groupBy(
    await db('products').select('id', 'ndc').whereNotNull('ndc'),
    ({ ndc }) => toNdc11(ndc)?.slice(0, 9),
  );
  return words => {
    const products = [
      ...findNdcs(words).flatMap(ndc => catalog.match(ndc).products),
      ...findNdcStarts(words).flatMap(start => packages[start] ?? []),
    ];
    return [...new Set(products.map(product => product.id))];
  };
};

const toArticle = (report, productIdsIn) => {
  // FDA cuts long text in two at any character.
  const codeInfo = report.code_info + report.more_code_info;
  const [lotsInDescription = ''] =
    /\blots? ?[#:].*/is.exec(report.product_description) ?? [];
  const recallNumber = /\d/.test(report.recall_number)
    ? report.recall_number
    : null;
  const sections = {
    Product: report.product_description,
    Reason: report.reason_for_recall,
    "Lots, in FDA's words": codeInfo,
    'Recalled by': report.recalling_firm,
  };
  return {
    id: uuidFromName(
      `openfda/${recallNumber ?? report.event_id + report.product_description}`,
      uuidFromName.URL,
    ),
    kind: 'recall',
    title: truncate(report.product_description.replace(/\s+/g, ' '), {
      length: 120,
      separator: /,? /,
      omission: '…',
    }),
    body: Object.entries(sections)
      .filter(([, words]) => words)
      .map(([heading, words]) => `<h2>${heading}</h2><p>${escape(words)}</p>`)
      .join(''),
    // Noon in UTC is on that date in every US time zone.
    publishedAt: new Date(
      Math.min(new Date(`${report.report_date}T12:00:00Z`), Date.now()),
    ),
    recallNumber,
    classification: report.classification || null,
    isTerminated: report.status === 'Terminated',
    ...findLots(`${codeInfo}; ${lotsInDescription}`),
    productIds: productIdsIn(`${report.product_description} ${codeInfo}`),
  };
};

export const importRecalls = async (db, path, { report }) => {
  const { results } = parse(downloadSchema, readJson(await readFile(path)));
  const productIdsIn = await openProductFinder(db);
  const articles = uniqBy(
    results.map(result => toArticle(result, productIdsIn)),
    'id',
  );

  // A store's answer waits for a change to its recall to commit, so each batch commits by itself.
  let done = 0;
  for (const batch of chunk(articles, REPORTS_PER_BATCH)) {
    // A recall that the wholesaler has withdrawn has no `publishedAt`, and stays so.
    await inTransaction(db, trx =>
      saveArticles(trx, batch, { keep: ['publishedAt'] }),
    );
    done += batch.length;
    if (done % REPORTS_PER_PROGRESS === 0) {
      report(`Recalls: ${done} of ${articles.length}`);
    }
  }
  return {
    recalls: articles.length,
    inCatalog: articles.filter(({ productIds }) => productIds.length > 0)
      .length,
  };
};
