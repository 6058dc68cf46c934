import Pending from '../feedback/Pending';
import Page from './Page';
import Screen from './Screen';

/** A detail screen whose query has no data. */
const PendingScreen = ({ title, query, scanner }) => (
  <Screen title={title} scanner={scanner}>
    <Page>
      <Pending query={query} />
    </Page>
  </Screen>
);

export default PendingScreen;
