// What a user does and sees.
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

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

export const typeQuantity = async (product, text) => {
  const input = await field(`Quantity of ${product.name}`);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
};

/** The first element with this text, once there is one. */
export const text = async match => (await screen.findAllByText(match))[0];

export const untilGone = match =>
  waitFor(() => expect(screen.queryAllByText(match).length).toBe(0));

export const lineOf = async product =>
  within(await screen.findByTestId(`line-${product.itemNumber}`));

/** The product's quantity field, once it shows `qty`. */
export const quantity = async (product, qty) =>
  (await lineOf(product)).findByDisplayValue(String(qty));

export const scanCatcher = () =>
  screen.getAllByTestId('scan-catcher', { includeHiddenElements: true }).at(-1);

/** Types a code key by key and presses Enter, as a Bluetooth scanner does. `before` is what the field holds. */
export const scanWithKeyboard = async (
  code,
  { into = scanCatcher(), before = '' } = {},
) => {
  await act(async () => {});
  for (let length = 1; length <= code.length; length++) {
    fireEvent.changeText(into, before + code.slice(0, length));
  }
  await act(async () => fireEvent(into, 'submitEditing'));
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
