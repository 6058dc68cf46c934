import { claimQuery } from '../../../api/claims';
import Page from '../../../components/frame/Page';
import PendingScreen from '../../../components/frame/PendingScreen';
import Screen from '../../../components/frame/Screen';
import useQuery from '../../../hooks/data/useQuery';
import ClaimCard from './components/ClaimCard';

const ClaimScreen = ({ id }) => {
  const query = useQuery(claimQuery(id));
  return query.data ? (
    <Screen title="Claim">
      <Page onRefresh={query.refresh}>
        <ClaimCard claim={query.data} />
      </Page>
    </Screen>
  ) : (
    <PendingScreen title="Claim" query={query} />
  );
};

export default ClaimScreen;
