import { TIMINGS } from '@amberline/rules/timings';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { dataMatrix, products } from '../../test/products';
import { createKeyCapture, SCAN_GAP_MS, SLOW_SCAN_GAP_MS } from './keyCapture';

const UPC = products.lisinopril.upc;
const ITEM_NUMBER = products.lisinopril.itemNumber;
const DATA_MATRIX = dataMatrix(products.lisinopril, { serial: 'X9' }).slice(1);

let heard;
let capture;
let gapMs;

beforeEach(() => {
  jest.useFakeTimers();
  heard = [];
  gapMs = SCAN_GAP_MS;
  capture = createKeyCapture({
    gapMs: () => gapMs,
    timings: TIMINGS,
    onScan: code => heard.push(code),
    onMiss: () => heard.push('miss'),
  });
});

afterEach(() => jest.useRealTimers());

const wait = ms => jest.advanceTimersByTime(ms);
const visibleField = (text = '') => ({ text });
const catcher = () => ({ text: '', isUnseen: true });

const type = (field, keys, everyMs = 5) => {
  for (const key of keys) {
    const before = field.text;
    field.text += key;
    capture.type(field, key, () => Object.assign(field, { text: before }));
    wait(everyMs);
  }
};

const typeAndEnter = (field, ...keys) => {
  type(field, ...keys);
  capture.enter(field);
};

test('keys less than 100 ms apart are a scan, however long the whole takes', () => {
  typeAndEnter(visibleField(), UPC, 95);

  expect(heard).toEqual([UPC]);
});

test('slower keys are typing', () => {
  typeAndEnter(visibleField(), UPC, 140);

  expect(heard).toEqual([]);
});

test('a slow scanner is recognized once the gap is raised', () => {
  gapMs = SLOW_SCAN_GAP_MS;

  typeAndEnter(visibleField(), UPC, 140);

  expect(heard).toEqual([UPC]);
});

test('five quick characters are typing', () => {
  typeAndEnter(visibleField(), '12345');

  expect(heard).toEqual([]);
});

test('a pasted text and a later Enter are typing', () => {
  typeAndEnter(visibleField(), ['4500123456'], 300);

  expect(heard).toEqual([]);
});

test('a held Backspace and an Enter are typing', () => {
  const field = visibleField();

  typeAndEnter(field, [...'atorvastatin', ...Array(10).fill('')]);

  expect(heard).toEqual([]);
});

test('three pauses in a UPC lose nothing', () => {
  const field = visibleField();

  for (const keys of UPC.match(/.{4}/g)) {
    type(field, keys);
    wait(150);
  }
  capture.enter(field);

  expect(heard).toEqual([UPC]);
});

test('characters may arrive several to an event', () => {
  typeAndEnter(visibleField(), UPC.match(/.{1,5}/g), 20);

  expect(heard).toEqual([UPC]);
});

test('a scan leaves its field as it was', () => {
  const field = visibleField('PO-3');

  typeAndEnter(field, UPC);

  expect(field.text).toBe('PO-3');
});

test.each(range(1, UPC.length + 1))(
  'a pause of 150 ms after key %i loses nothing',
  at => {
    const field = visibleField();

    type(field, UPC.slice(0, at));
    wait(150);
    typeAndEnter(field, UPC.slice(at));

    expect(heard).toEqual([UPC]);
  },
);

test('a scan whose Enter never comes is a miss', () => {
  type(catcher(), UPC);
  wait(5000);

  expect(heard).toEqual(['miss']);
});

test('a capture that is stopped in the middle of a scan waits for nothing', () => {
  capture.focus();
  type(catcher(), UPC);

  capture.stop();

  expect(jest.getTimerCount()).toBe(0);
});

test.each([catcher, visibleField])(
  'the late tail of a scan that was given up is not taken for a code, in a %p',
  makeField => {
    const field = makeField();

    type(field, '39');
    wait(1000);
    typeAndEnter(field, ITEM_NUMBER);

    expect(uniq(heard)).toEqual(['miss']);
  },
);

test.each([UPC, DATA_MATRIX])(
  '%j is trusted right after the focus comes, since its check digit shows its start',
  code => {
    capture.focus();

    typeAndEnter(catcher(), code);

    expect(heard).toEqual([code]);
  },
);

test("a scanner's second Enter is ignored", () => {
  const field = catcher();

  typeAndEnter(field, UPC);
  capture.enter(field);

  expect(heard).toEqual([UPC]);
});

describe.each([
  ['the catcher to a field', catcher, visibleField],
  ['one catcher to another', catcher, catcher],
  ['a field to the catcher', visibleField, catcher],
])(
  'when the focus moves from %s at any key, and up to three keys are lost',
  (_name, makeFirst, makeSecond) => {
    const everySplitOf = code =>
      range(code.length + 1).flatMap(at =>
        range(4).map(lost => {
          const fields = [makeFirst(), makeSecond()];
          heard = [];
          type(fields[0], code.slice(0, at));
          capture.focus();
          typeAndEnter(fields[1], code.slice(at + lost));
          wait(5000);
          return {
            outcome: heard.join(),
            left: fields.map(field => field.text).join(''),
          };
        }),
      );

    test.each([UPC, ITEM_NUMBER, DATA_MATRIX])(
      '%j gives itself or one miss',
      code => {
        expect(
          everySplitOf(code).filter(
            ({ outcome }) => outcome !== code && outcome !== 'miss',
          ),
        ).toEqual([]);
      },
    );

    test('no key stays in either field', () => {
      expect(
        everySplitOf(DATA_MATRIX).filter(({ left }) => left !== ''),
      ).toEqual([]);
    });
  },
);
