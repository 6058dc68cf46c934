import { isRefusal } from '../../api/errors';
import { downloadInvoicePdf } from '../../api/invoices';
import { selectIsOnline } from '../slices/connectionSlice';

/** Answers with the address of the invoice's PDF on the device: a fresh one, or else the last one saved. */
export const fetchInvoicePdf =
  ({ id, number }) =>
  async (_dispatch, getState, { services, workspace }) => {
    const file = `${id}/Invoice-${number.replace(/[^\w-]/g, '_')}.pdf`;
    const saved = await services.pdf.find(file);
    if (saved && !selectIsOnline(getState())) {
      return saved;
    }
    try {
      await downloadInvoicePdf(workspace.http, services, id, file);
    } catch (error) {
      if (!saved || isRefusal(error)) {
        throw error;
      }
    }
    return services.pdf.find(file);
  };
