import { awaitsCredit } from '@amberline/rules/claims';
import { useState } from 'react';
import { claimsQuery, openClaimsQuery } from '../../../api/claims';
import Segments from '../../../components/controls/Segments';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import useList from '../../../hooks/data/useList';
import ClaimCard from './components/ClaimCard';

const LINES_IN_LIST = 4;

const SEGMENTS = { all: 'All', waiting: 'Waiting' };

const HOW_TO_RETURN = 'To return something, scan it or find it on its invoice.';

const renderClaim = claim => (
  <ClaimCard claim={claim} maxLines={LINES_IN_LIST} />
);

const AllClaims = () => (
  <List
    list={useList(claimsQuery())}
    renderItem={renderClaim}
    empty={{
      icon: 'cash-refund',
      title: 'No claims or returns yet',
      message: HOW_TO_RETURN,
    }}
  />
);

const WaitingClaims = () => {
  const list = useList(openClaimsQuery());
  return (
    <List
      list={{ ...list, items: list.items?.filter(awaitsCredit) }}
      renderItem={renderClaim}
      empty={{
        icon: 'check-circle-outline',
        title: 'No credit is awaited',
        message: HOW_TO_RETURN,
      }}
    />
  );
};

const ClaimsScreen = ({ segment: initialSegment = 'all' }) => {
  const [segment, setSegment] = useState(initialSegment);
  return (
    <Screen title="Claims and returns">
      <Segments options={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === 'all' ? <AllClaims /> : <WaitingClaims />}
    </Screen>
  );
};

export default ClaimsScreen;
