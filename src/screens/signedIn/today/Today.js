import { formatDate } from '@amberline/rules/calendar';
import { View, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { openRecallsQuery } from '../../../api/articles';
import { openClaimsQuery } from '../../../api/claims';
import { draftsQuery } from '../../../api/orders';
import { shippedTotesQuery } from '../../../api/receiving';
import { shortsQuery } from '../../../api/shorts';
import Heading from '../../../components/display/Heading';
import Notice from '../../../components/feedback/Notice';
import useIsWide from '../../../hooks/device/useIsWide';
import useToday from '../../../hooks/device/useToday';
import {
  selectIsOnline,
  selectSyncFailure,
} from '../../../redux/slices/connectionSlice';
import { selectData } from '../../../redux/slices/copiesSlice';
import { space } from '../../../styles/layout';
import CreditsPart from './components/CreditsPart';
import DraftPart from './components/DraftPart';
import RecallsPart from './components/RecallsPart';
import ShortsPart from './components/ShortsPart';
import TotesPart from './components/TotesPart';

const TILES_ON_A_TABLET = 3;

const SOURCES = [
  draftsQuery(),
  shippedTotesQuery(),
  shortsQuery(),
  openRecallsQuery(),
  openClaimsQuery(),
];

// A part that is missing must not pass for one with nothing to say.
const StillToCome = () => {
  const isStuck = useSelector(
    state => !selectIsOnline(state) || Boolean(selectSyncFailure(state)),
  );
  return isStuck ? (
    <Notice
      icon="cloud-off-outline"
      title="Some of your day isn't on this device yet"
      detail="It will load when the wholesaler answers."
    />
  ) : (
    <Notice isBusy title="Loading your day" />
  );
};

/** The store's day, from what the sync keeps on the device. A part with nothing to say is left out. */
const Today = () => {
  const tileCount = useIsWide() ? TILES_ON_A_TABLET : 0;
  const isLoaded = useSelector(state =>
    SOURCES.every(query => selectData(state, query)),
  );
  return (
    <>
      <Heading>{`Today, ${formatDate(useToday(), 'EEEE, MMMM d')}`}</Heading>
      <View testID="today" style={styles.parts}>
        <DraftPart />
        <TotesPart tileCount={tileCount} />
        <ShortsPart tileCount={tileCount} />
        <RecallsPart tileCount={tileCount} />
        <CreditsPart />
        {!isLoaded && <StillToCome />}
      </View>
    </>
  );
};

export default Today;

const styles = StyleSheet.create({
  parts: { gap: space.sm },
});
