import { withCommas } from '@amberline/rules/words';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../redux/slices/connectionSlice';
import { layout } from '../../styles/layout';
import Button from '../controls/Button';
import Text from '../display/Text';
import EmptyState from '../feedback/EmptyState';
import ErrorNotice from '../feedback/ErrorNotice';
import Pending from '../feedback/Pending';
import useRefreshControl from './useRefreshControl';

const byId = item => item.id;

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

/** Cards for `list`, which is what useList answers or just `{ items }`. `empty` is an EmptyState's props. */
const List = ({
  list,
  renderItem,
  keyOf = byId,
  header,
  footer,
  empty,
  style,
}) => {
  const more = list.more && (
    <ShowMore more={list.more} count={list.items.length} />
  );
  return (
    <FlatList
      data={list.items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header || null}
      ListHeaderComponentStyle={layout.stack}
      ListFooterComponent={more || footer || null}
      ListFooterComponentStyle={layout.stack}
      ListEmptyComponent={
        list.items ? (
          empty && <EmptyState {...empty} />
        ) : (
          <Pending query={list} />
        )
      }
      onEndReached={() => !list.error && list.more?.run()}
      refreshControl={useRefreshControl(list.refresh)}
      contentContainerStyle={[layout.page, style]}
      keyboardShouldPersistTaps="handled"
      removeClippedSubviews={false}
      windowSize={7}
    />
  );
};

export default List;
