import { FlatList } from 'react-native';
import { layout } from '../../styles/layout';
import EmptyState from '../feedback/EmptyState';
import Pending from '../feedback/Pending';
import ShowMore from './ShowMore';
import useRefreshControl from './useRefreshControl';

const byId = item => item.id;

/** Cards for `list`, which is what useList answers or just `{ items }`. `empty` is an EmptyState's props. */
const List = ({ list, renderItem, keyOf = byId, header, footer, empty }) => {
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
      contentContainerStyle={layout.page}
      keyboardShouldPersistTaps="handled"
      removeClippedSubviews={false}
      windowSize={7}
    />
  );
};

export default List;
