import Text from '../../../components/display/Text';
import Page from '../../../components/frame/Page';
import useWorkspace from '../../../hooks/data/useWorkspace';
import Today from './Today';

/** Today on a tablet, beside the search. */
const TodayPane = () => (
  <Page onRefresh={useWorkspace().sync.now}>
    <Today />
    <Text variant="detail" align="center">
      Scan or search, and the product opens here.
    </Text>
  </Page>
);

export default TodayPane;
