import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import EmptyState from '../components/feedback/EmptyState';
import Screen from '../components/frame/Screen';
import useIsWide from '../hooks/device/useIsWide';
import { PaneContext } from '../hooks/screen/usePane';
import { selectStore } from '../redux/slices/accountSlice';
import useLookupScanner from '../scanning/hooks/useLookupScanner';
import { openInTab } from './openInTab';
import { SCREENS } from './screens';

const NothingOpen = ({
  list: { prompt, Overview, useScanner = useLookupScanner },
}) => (
  <Screen title={useSelector(selectStore).name} scanner={useScanner()}>
    {Overview ? <Overview /> : <EmptyState {...prompt} />}
  </Screen>
);

/** A screen in the stack. A list that is drawn in the side pane leaves a prompt in its place. */
const StackCard = ({ route, navigation }) => {
  const { Component, list } = SCREENS[route.name];
  const isBeside = useIsWide() && Boolean(list);

  const pane = useMemo(() => {
    const isFirst = navigation.getState().routes[0].key === route.key;
    return {
      open: (name, params) => navigation.push(name, params),
      show: (name, params) =>
        name === route.name
          ? navigation.replace(name, params)
          : navigation.push(name, params),
      openInTab: (...destination) => openInTab(navigation, ...destination),
      back: isFirst || isBeside ? null : () => navigation.goBack(),
    };
  }, [navigation, route.key, route.name, isBeside]);

  return (
    <PaneContext value={pane}>
      {isBeside ? <NothingOpen list={list} /> : <Component {...route.params} />}
    </PaneContext>
  );
};

export default StackCard;
