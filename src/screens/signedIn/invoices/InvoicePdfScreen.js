import { invoiceTitle } from '@amberline/rules/invoices';
import { useDispatch } from 'react-redux';
import Button from '../../../components/controls/Button';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Footer from '../../../components/frame/Footer';
import PendingScreen from '../../../components/frame/PendingScreen';
import Screen from '../../../components/frame/Screen';
import useLoaded from '../../../hooks/data/useLoaded';
import useServices from '../../../hooks/device/useServices';
import useTask from '../../../hooks/tasks/useTask';
import { fetchInvoicePdf } from '../../../redux/thunks/invoices';
import { layout } from '../../../styles/layout';

const InvoicePdfScreen = invoice => {
  const dispatch = useDispatch();
  const { pdf, shareFile } = useServices();
  const title = invoiceTitle(invoice);
  const file = useLoaded(() => dispatch(fetchInvoicePdf(invoice)));
  const share = useTask(() =>
    shareFile({ uri: file.data, type: 'application/pdf', title }),
  );

  if (!file.data) {
    return <PendingScreen title={title} query={file} />;
  }
  return (
    <Screen title={title} subtitle="PDF">
      <pdf.Viewer
        uri={file.data}
        onError={() => file.fail('The PDF could not be opened.')}
        style={layout.fill}
      />
      <ErrorNotice error={share.error} />
      <Footer>
        <Button
          label="Share PDF"
          icon="share-variant"
          isBusy={share.isBusy}
          onPress={share.run}
          style={layout.fill}
        />
      </Footer>
    </Screen>
  );
};

export default InvoicePdfScreen;
