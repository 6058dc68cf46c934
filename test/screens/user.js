// What a user does and sees.
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import uniqueId from 'lodash/uniqueId';

export const tap = async (name, role = 'button') => {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
};

export const openTab = async name => {
  const tab = await screen.findByLabelText(new RegExp(`^${name} tab`));
  await act(async () => fireEvent.press(tab));
};

export const field = label => screen.findByLabelText(label);

export const fill = async (label, text) =>
  fireEvent.changeText(await field(label), text);

export const pressKeys = async number => {
  for (const key of String(number)) {
    fireEvent.press(
      await screen.findByLabelText(key === '.' ? 'Decimal point' : key),
    );
  }
};

export const typeQuantity = async (product, number) => {
  await tap(`Quantity of ${product.name}`);
  await pressKeys(number);
  await tap('Set quantity');
};

/** The first element with this text, once there is one. */
export const text = async match => (await screen.findAllByText(match))[0];

export const untilGone = match =>
  waitFor(() => expect(screen.queryAllByText(match).length).toBe(0));

export const lineOf = async product =>
  within(await screen.findByTestId(`line-${product.itemNumber}`));

/** The product's quantity, once it is `qty`. */
export const quantity = async (product, qty) =>
  (await lineOf(product)).findByRole('button', {
    name: /^Quantity of/,
    value: { text: String(qty) },
  });

export const scanCatcher = () =>
  screen.getAllByTestId('scan-catcher', { includeHiddenElements: true }).at(-1);

/** Types key by key, as a Bluetooth scanner does. `before` is what the field holds. */
export const sendKeys = (keys, { into = scanCatcher(), before = '' } = {}) =>
  [...keys].forEach((_key, at) =>
    into.props.onChangeText(before + keys.slice(0, at + 1)),
  );

/** A code's keys and its Enter, all before React draws again, as Fabric delivers them. */
export const scanWithKeyboard = async (
  code,
  { into = scanCatcher(), before } = {},
) => {
  await act(async () => {});
  await act(async () => {
    sendKeys(code, { into, before });
    into.props.onSubmitEditing();
  });
};

/** One finger on one spot. Its taps come `apartMs` apart by the touches' own clock, on whichever control is named. */
export const fingerTapping = apartMs => {
  const spot = { pageX: 100 * Number(uniqueId()), pageY: 0 };
  let timestamp = 0;
  return async control => {
    timestamp += apartMs;
    const [target] = await screen.findAllByLabelText(control);
    await act(async () =>
      fireEvent.press(target, { nativeEvent: { ...spot, timestamp } }),
    );
  };
};

export const search = query => fill('Name, NDC or item number', query);

export const openDraft = async ({ name }) => {
  await openTab('Orders');
  await tap(name);
  await screen.findByRole('button', { name: 'Submit' });
};

export const openFromMore = async name => {
  await openTab('More');
  await tap(name);
};

export const openBatch = async (name = 'Aisle 4') => {
  await openTab('Labels');
  await tap(name);
  await field(/^Find (or add|a line)$/);
};

export const pairPrinter = async ({ zebra }) => {
  await openFromMore('Printer');
  await tap('Find printers');
  await tap(zebra.name, 'radio');
  await text('Paired with this device.');
};
