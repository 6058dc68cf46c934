import { shipmentsOf } from './shipmentsOf';

test('shipments keep the order of their totes, though the portal numbers its invoices', () => {
  const totes = [{ invoiceId: '1002' }, { invoiceId: '1001' }];

  expect(shipmentsOf(totes).map(({ id }) => id)).toEqual(['1002', '1001']);
});
