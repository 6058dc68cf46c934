import { withCommas } from '@amberline/rules/words';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../redux/slices/connectionSlice';
import Button from '../controls/Button';
import Text from '../display/Text';
import ErrorNotice from '../feedback/ErrorNotice';

/** The end of a list that has `more` than the `count` it shows. */
const ShowMore = ({ more, count }) =>
  useSelector(selectIsOnline) ? (
    <>
      <ErrorNotice
        error={more.error?.code === 'unreachable' ? null : more.error}
      />
      <Button
        kind="quiet"
        label="Show more"
        isBusy={more.isBusy}
        onPress={more.run}
      />
    </>
  ) : (
    <Text variant="detail" align="center">
      {`Only these ${withCommas(count)} are on this device. The rest need a connection.`}
    </Text>
  );

export default ShowMore;
