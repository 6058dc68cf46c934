import { memo, useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import useIsCramped from '../../hooks/device/useIsCramped';
import { colors } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import Text from '../display/Text';
import EmptyState from '../feedback/EmptyState';
import useRefreshControl from '../frame/useRefreshControl';
import LinesBar from './LinesBar';
import useColumns from './useColumns';

const Title = ({ children }) => (
  <Text variant="caption" color={colors.secondary} style={styles.title}>
    {children}
  </Text>
);

const CardTop = memo(({ columns, caption }) => (
  <View style={styles.top}>
    <View style={layout.fill}>{caption ?? <Title>Product</Title>}</View>
    {useColumns(columns)?.map(({ key, title, style }) => (
      <View key={key} aria-hidden style={style}>
        <Title>{title}</Title>
      </View>
    ))}
  </View>
));

/**
 * A `view`'s lines as rows in one card, with `caption` at its top. `renderLine` answers with a Line.
 * `header` and `footer` scroll with the card. `empty` and `notFound` are an EmptyState's props, and
 * `bar` is a LinesBar's. That stays put above the lines, unless large text leaves them no room.
 */
const Lines = ({
  view,
  bar,
  columns,
  renderLine,
  caption,
  header,
  footer,
  empty,
  notFound,
  onRefresh,
}) => {
  const { items, keyOf, current, typed, isEmpty } = view;
  const isCramped = useIsCramped();
  const list = useRef(null);
  const headerHeight = useRef(0);

  useEffect(() => {
    const offset = current.key === null ? 0 : headerHeight.current;
    list.current.scrollToOffset({ offset, animated: false });
  }, [current]);

  const startsWithCurrent = items.length > 0 && keyOf(items[0]) === current.key;
  const renderItem = useCallback(
    ({ item, index }) => (
      <View>
        {renderLine(item)}
        {/* Over the row, so that the row that loses it is not drawn again. */}
        {startsWithCurrent && index === 0 && <View style={styles.current} />}
      </View>
    ),
    [renderLine, startsWithCurrent],
  );

  const nothing = typed.trim()
    ? {
        icon: 'magnify-close',
        title: `No line matches “${typed.trim()}”`,
        message: 'Use fewer words, or try the NDC.',
        ...notFound,
      }
    : empty;

  const linesBar = (bar || !isEmpty) && <LinesBar view={view} {...bar} />;

  return (
    <>
      {!isCramped && linesBar}
      <FlatList
        ref={list}
        data={items}
        keyExtractor={line => String(keyOf(line))}
        renderItem={renderItem}
        // Leaves a cell alone while its line and `renderItem` stay the same.
        strictMode
        ListHeaderComponent={
          <>
            <View
              onLayout={({ nativeEvent }) => {
                headerHeight.current = nativeEvent.layout.height;
              }}
              style={styles.around}
            >
              {isCramped && <View style={styles.toEdges}>{linesBar}</View>}
              {!typed && header}
              {/* Puts a gap under a header that draws something. */}
              <View />
            </View>
            {items.length > 0 && (
              <CardTop columns={columns} caption={caption} />
            )}
          </>
        }
        ListFooterComponent={
          <View style={styles.around}>
            {items.length > 0 && <View style={styles.bottom} />}
            {footer}
          </View>
        }
        ListEmptyComponent={nothing && <EmptyState {...nothing} />}
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={styles.page}
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        initialNumToRender={20}
        windowSize={5}
      />
    </>
  );
};

export default Lines;

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: space.sm },
  around: { gap: space.sm },
  toEdges: { marginTop: -space.sm, marginHorizontal: -space.sm },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 28,
    paddingHorizontal: space.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.white,
  },
  title: { textTransform: 'uppercase' },
  bottom: {
    height: radius.card,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.white,
  },
  current: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.orange,
    borderRadius: radius.badge,
    pointerEvents: 'none',
  },
});
