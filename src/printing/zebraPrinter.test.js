import { createFakeZebra, QUICK_TIMING } from '../../test/fakeZebra';
import { createZebraPrinter } from './zebraPrinter';

const LABEL = '^XA^JZN^FDone^FS^XZ';

const setUp = (overrides, timing = QUICK_TIMING) => {
  const zebra = createFakeZebra(overrides);
  const printer = createZebraPrinter(zebra.bluetooth, timing);
  return {
    zebra,
    printer,
    connect: options => printer.connect(zebra.id, options),
  };
};

test('a 600-byte label goes as 30 writes of 20 bytes, in order, and comes out whole', async () => {
  const { zebra, printer, connect } = setUp();
  const label = `^XA${Array.from({ length: 198 }, (_, at) => 100 + at).join('')}^XZ`;
  await connect();

  await printer.printLabel(label);

  const first = zebra.writes.findIndex(text => text.startsWith('^XA'));
  expect(zebra.writes.slice(first, first + 30)).toEqual(label.match(/.{20}/g));
  expect(zebra.printed).toEqual([label]);
});

test.each([
  [200, 203],
  [300, 300],
])('a head that reports %i dpi is drawn for at %i', async (reported, dpi) => {
  expect(await setUp({ dpi: reported }).connect()).toEqual({ dpi });
});

test.each([
  [{ isOn: false }, 'unreachable'],
  [{ isHeadOpen: true }, 'head_open'],
  [{ language: 'line_print' }, 'wrong_language'],
  [{ mediaType: 'journal' }, 'wrong_media'],
])('connecting to a printer with %j fails as %s', async (state, code) => {
  await expect(setUp(state).connect()).rejects.toMatchObject({ code });
});

test('a printer that never answers times out as unreachable', async () => {
  const { connect } = setUp({ isMute: true }, { ...QUICK_TIMING, replyMs: 20 });

  await expect(connect()).rejects.toMatchObject({ code: 'unreachable' });
});

test('the language is switched only when asked', async () => {
  const { zebra, connect } = setUp({ language: 'line_print' });

  await connect({ fix: 'wrong_language' });

  expect(zebra.language).toBe('zpl');
});

test('a printer in journal mode is switched to labels with gaps when asked', async () => {
  const { zebra, connect } = setUp({ mediaType: 'journal', senseMode: 'bar' });

  await connect({ fix: 'wrong_media' });

  expect(zebra).toMatchObject({ mediaType: 'label', senseMode: 'gap' });
});

test('leave to switch the language is not leave to switch the media', async () => {
  const { connect } = setUp({ language: 'line_print', mediaType: 'journal' });

  await expect(connect({ fix: 'wrong_language' })).rejects.toMatchObject({
    code: 'wrong_media',
  });
});

test('a fault from before a label is sent leaves no doubt about it', async () => {
  const { zebra, printer, connect } = setUp();
  await connect();
  zebra.isHeadOpen = true;

  await expect(printer.printLabel(LABEL)).rejects.toMatchObject({
    code: 'head_open',
    mayHavePrinted: false,
  });
});

test('a fault just as a label finishes says that it may have printed', async () => {
  const { zebra, printer, connect } = setUp();
  await connect();
  zebra.onPrint = () => {
    zebra.isHeadOpen = true;
  };

  await expect(printer.printLabel(LABEL)).rejects.toMatchObject({
    code: 'head_open',
    mayHavePrinted: true,
  });
});

test('silence from ~HS is not taken for an unreachable printer', async () => {
  const { zebra, printer, connect } = setUp(
    {},
    { ...QUICK_TIMING, replyMs: 1000 },
  );
  await connect();
  zebra.dropsAt = written => {
    zebra.isHeadOpen ||= written === '~HS';
    return false;
  };

  await expect(printer.printLabel(LABEL)).rejects.toMatchObject({
    code: 'head_open',
  });
});

test('a label during which the link drops may have printed', async () => {
  const { printer, connect } = setUp({ dropsAt: written => written === '~HS' });
  await connect();

  await expect(printer.printLabel(LABEL)).rejects.toMatchObject({
    code: 'unreachable',
    mayHavePrinted: true,
  });
});
