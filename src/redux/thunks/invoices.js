import { isRefusal } from '../../api/errors';
import { downloadFile } from '../../api/files';
import { invoicePdf, invoicesCsv } from '../../api/invoices';
import { selectIsOnline } from '../slices/connectionSlice';

/** Answers with the address of the invoice's PDF on the device: a fresh one, or else the last one saved. */
export const fetchInvoicePdf =
  invoice =>
  async (_dispatch, getState, { services, workspace }) => {
    const pdf = invoicePdf(invoice);
    const saved = await services.files.find(pdf.file);
    if (saved && !selectIsOnline(getState())) {
      return saved;
    }
    try {
      await downloadFile(workspace.http, services, pdf);
    } catch (error) {
      if (!saved || isRefusal(error)) {
        throw error;
      }
    }
    return services.files.find(pdf.file);
  };

/** Always a fresh file, since an old one may lack the period's latest invoices. */
export const shareInvoicesCsv =
  filter =>
  async (_dispatch, _getState, { services, workspace }) => {
    const csv = invoicesCsv(filter);
    await downloadFile(workspace.http, services, csv);
    await services.shareFile({
      uri: await services.files.find(csv.file),
      type: csv.type,
      title: csv.file,
    });
  };
