import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import useIsWide from '../hooks/device/useIsWide';
import { PaneContext } from '../hooks/screen/usePane';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { openInTab } from './openInTab';
import { SCREENS } from './screens';

/** Lays a stack, its children, beside its topmost list. A full-width screen covers the list, which keeps its place. */
const SideList = ({ state: { routes }, navigation, children }) => {
  const isWide = useIsWide();
  const at = routes.findLastIndex(route => SCREENS[route.name].list);
  const { Component } = SCREENS[routes[at].name];
  const { isFullWidth } = SCREENS[routes.at(-1).name];

  const pane = useMemo(() => {
    const show = kept =>
      navigation.reset({
        ...navigation.getState(),
        index: kept.length - 1,
        routes: kept,
      });
    return {
      isSideList: true,
      openRoute: routes[at + 1],
      open: (name, params) =>
        show([...routes.slice(0, at + 1), { key: uuid(), name, params }]),
      openInTab: (...destination) => openInTab(navigation, ...destination),
      back: at > 0 ? () => show(routes.slice(0, at)) : null,
    };
  }, [navigation, routes, at]);

  return (
    <View style={styles.panes}>
      {isWide && (
        <View
          key={routes[at].name}
          aria-hidden={isFullWidth}
          style={styles.list}
        >
          <PaneContext value={pane}>
            <Component {...routes[at].params} />
          </PaneContext>
        </View>
      )}
      <View style={isFullWidth ? StyleSheet.absoluteFill : layout.fill}>
        {children}
      </View>
    </View>
  );
};

export default SideList;

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: {
    width: '38%',
    minWidth: 350,
    borderRightWidth: 1,
    borderRightColor: colors.line,
  },
});
