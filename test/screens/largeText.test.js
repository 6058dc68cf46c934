import { act, screen, within } from '@testing-library/react-native';
import { Dimensions, FlatList } from 'react-native';
import { products } from '../products';
import { setUpServer } from '../server';
import { openDraftOf } from './buyer';
import { openApp, PHONE } from './device';
import { search, text } from './user';

const server = setUpServer();
const { brandStatin, lisinopril } = products;

beforeEach(() => {
  act(() => Dimensions.set({ window: { ...PHONE, scale: 2, fontScale: 1.6 } }));
});

test.each(['Find or add', 'Save $15.49 on 1 line'])(
  'with large text, "%s" scrolls away to leave a draft its room',
  async label => {
    await openDraftOf(server, [[brandStatin, 1]]);
    await screen.findByLabelText(label);

    const lines = within(screen.UNSAFE_getAllByType(FlatList).at(-1));

    expect(lines.queryByLabelText(label)).toBeOnTheScreen();
  },
);

test("with large text, a result's NDC wraps as one piece", async () => {
  await openApp(server);

  await search('lisinopril');

  expect(await text(/NDC 9/)).toHaveTextContent(`NDC ${lisinopril.ndc}`);
});
