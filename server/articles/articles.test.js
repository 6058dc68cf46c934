import { addDays } from 'date-fns/addDays';
import { bodyOf } from '../../test/client';
import {
  dateIn,
  givenArticle,
  givenInvoice,
  givenRecall,
} from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const list = async (search = 'kind=recall') =>
  (await bodyOf(server.north.get(`/articles?${search}`))).items;

test('HTML that the portal wrote straight to the table is made safe', async () => {
  await givenArticle(server);
  await server.db('articles').update({
    body: '<p onclick="x()">Hi<script>x()</script><a href="javascript:x()">there</a></p>',
  });

  expect((await list('kind=news'))[0].body).toBe('<p>Hi<a>there</a></p>');
});

test('an article dated in the future is not shown yet', async () => {
  await givenArticle(server, { publishedAt: addDays(Date.now(), 1) });

  expect(await list('')).toEqual([]);
});

test.each([
  [-360, true],
  [-370, false],
])(
  'a purchase %i days from today makes affected %s',
  async (days, affected) => {
    await givenInvoice(server, [[atorvastatin, 3]], { date: dateIn(days) });
    await givenRecall(server, atorvastatin);

    expect((await list())[0].affected).toBe(affected);
  },
);

describe('with an old recall that affects the store and a new one that does not', () => {
  beforeEach(async () => {
    await givenInvoice(server, [[atorvastatin, 3]]);
    await givenRecall(server, atorvastatin, {
      publishedAt: addDays(Date.now(), -50),
    });
    await givenRecall(server, lisinopril);
  });

  test('the affected one comes first, across pages', async () => {
    const pages = [
      await list('kind=recall&limit=1'),
      await list('kind=recall&limit=1&cursor=1'),
    ];

    expect(pages).toMatchObject([[{ affected: true }], [{ affected: false }]]);
  });

  test('it names the invoice and the quantity', async () => {
    expect(await list('affected=true')).toMatchObject([
      { purchases: [{ number: '9001', qtyShipped: 3 }] },
    ]);
  });

  test('only it is a notification', async () => {
    expect(
      (await bodyOf(server.north.get('/notifications'))).items,
    ).toMatchObject([{ title: `Recall: Recall of ${atorvastatin.name}` }]);
  });
});

test('"All lots" given as a lot number means checking all lots', async () => {
  await givenRecall(server, atorvastatin, { lotNumbers: ['All lots'] });

  expect((await list())[0].checkAllLots).toBe(true);
});

describe('searching', () => {
  beforeEach(async () => {
    await givenRecall(server, atorvastatin, {
      title: 'Statin tablets, USP, packaged in…',
      body: '<p>Also NDC 90117-326-90</p>',
      recallNumber: 'D-0615-2025',
      lotNumbers: ['AM-240921', 'CZPKB', '1040'],
    });
    await givenRecall(server, lisinopril);
  });

  const found = async q =>
    (await list(`kind=recall&q=${encodeURIComponent(q)}`)).map(
      recall => recall.recallNumber,
    );

  test.each([
    'atorvastatin 20',
    '20mg atorva',
    'usp statin',
    atorvastatin.ndc,
    `NDC ${atorvastatin.ndc}`,
    '90117032601',
    atorvastatin.upc,
    '90117032690',
    'am240921',
    'AM 240921',
    'lot czpkb',
    '1040',
    'atorvastatin AM240921',
    'd-0615',
  ])('"%s" finds the recall', async q => {
    expect(await found(q)).toEqual(['D-0615-2025']);
  });

  test.each(['atorvastatin 2', 'atorvastatin 40', '%', '(', ','.repeat(3)])(
    '"%s" finds nothing',
    async q => {
      expect(await found(q)).toEqual([]);
    },
  );
});

describe('a recall whose lots had expired 100 days ago', () => {
  beforeEach(() =>
    givenRecall(server, atorvastatin, { lastExpiry: dateIn(-100) }),
  );

  const isSetApart = async () => (await list())[0].expiredBeforePurchase;

  test('is set apart for a store that has only bought since', async () => {
    await givenInvoice(server, [[atorvastatin, 3]], { date: dateIn(-99) });

    expect(await isSetApart()).toBe(true);
  });

  test('is not for a store that bought on their last day', async () => {
    await givenInvoice(server, [[atorvastatin, 3]], { date: dateIn(-100) });

    expect(await isSetApart()).toBe(false);
  });

  test('is not for a store that scanned one of them in', async () => {
    const { totes } = await givenInvoice(server, [[atorvastatin, 1]]);
    await bodyOf(
      server.north.post(`/totes/${totes[0].id}/receipt`, {
        lines: [
          {
            productId: atorvastatin.id,
            receivedQty: 1,
            units: [{ lot: 'AB17', qty: 1 }],
          },
        ],
      }),
    );

    expect(await isSetApart()).toBe(false);
  });

  test('is not once the portal adds a lot', async () => {
    await givenInvoice(server, [[atorvastatin, 3]]);

    await server.db('articles').update({ lotNumbers: 'AB17\nCD20' });

    expect(await isSetApart()).toBe(false);
  });
});

describe('long newsletters', () => {
  const text = 'A'.repeat(190_000);

  beforeEach(async () => {
    for (const day of [1, 2, 3]) {
      await givenArticle(server, {
        kind: 'newsletter',
        body: `${day}<script>x</script>${text}`,
        publishedAt: `2026-01-0${day}T00:00:00Z`,
      });
    }
  });

  test('are listed whole and in order', async () => {
    const items = await list('kind=newsletter');

    expect(items.map(item => item.body.replace(text, '…'))).toEqual([
      '3…',
      '2…',
      '1…',
    ]);
  });

  test('are made safe one at a time, off the main thread', async () => {
    const run = jest.spyOn(server.workers, 'run');

    await list('kind=newsletter');

    expect(run).toHaveBeenCalledTimes(3);
  });
});
