import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { fetchCommunityUrl } from '../../../api/community';
import IconButton from '../../../components/controls/IconButton';
import Footer from '../../../components/frame/Footer';
import PendingScreen from '../../../components/frame/PendingScreen';
import Screen from '../../../components/frame/Screen';
import useLoaded from '../../../hooks/data/useLoaded';
import useWorkspace from '../../../hooks/data/useWorkspace';
import useBackPress from '../../../hooks/device/useBackPress';
import useServices from '../../../hooks/device/useServices';
import useScans from '../../../scanning/hooks/useScans';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { openOutside, originOf } from '../../../utils/links';

const Browser = ({ url, onError }) => {
  const { webView } = useServices();
  const site = useRef(null);
  const [{ canGoBack, isLoading }, setPage] = useState({
    canGoBack: false,
    isLoading: true,
  });

  const { focus } = useScans();

  useBackPress(canGoBack, () => site.current.goBack());

  // The site has fields of its own, so the keyboard scanner must leave the focus to it.
  useFocusEffect(
    useCallback(() => {
      focus.enterField(site);
      return () => focus.leaveField(site);
    }, [focus]),
  );

  const mayLoad = next => {
    const isOurs = originOf(next) === originOf(url);
    if (!isOurs) {
      openOutside(next);
    }
    return isOurs;
  };

  return (
    <Screen title="Community">
      <webView.Site
        ref={site}
        url={url}
        mayLoad={mayLoad}
        onChange={change => setPage(page => ({ ...page, ...change }))}
        onError={onError}
        style={layout.fill}
      />
      <Footer>
        <View style={layout.row}>
          <IconButton
            icon="chevron-left"
            label="Previous page"
            disabled={!canGoBack}
            onPress={() => site.current.goBack()}
          />
          <IconButton
            icon="refresh"
            label="Reload"
            onPress={() => site.current.reload()}
          />
        </View>
        {isLoading && (
          <ActivityIndicator aria-label="Loading" color={colors.orangeText} />
        )}
      </Footer>
    </Screen>
  );
};

const CommunityScreen = () => {
  const { http } = useWorkspace();
  const link = useLoaded(() => fetchCommunityUrl(http));
  return link.data ? (
    <Browser
      url={link.data}
      onError={() => link.fail('The community site is not answering.')}
    />
  ) : (
    <PendingScreen title="Community" query={link} />
  );
};

export default CommunityScreen;
