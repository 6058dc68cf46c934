import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Footer from '../../../components/Footer';
import PendingScreen from '../../../components/PendingScreen';
import Screen from '../../../components/Screen';
import useLoaded from '../../../hooks/useLoaded';
import useServices from '../../../hooks/useServices';
import useTask from '../../../hooks/useTask';
import { fetchInvoicePdf } from '../../../redux/actions/invoices';
import { layout } from '../../../styles/layout';

const InvoicePdfScreen = ({ id, number }) => {
  const dispatch = useDispatch();
  const { pdf, sharePdf } = useServices();
  const file = useLoaded(() => dispatch(fetchInvoicePdf({ id, number })));
  const share = useTask(() =>
    sharePdf({ uri: file.data, title: `Invoice ${number}` }),
  );

  if (!file.data) {
    return <PendingScreen title="Invoice PDF" query={file} />;
  }
  return (
    <Screen title="Invoice PDF">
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
