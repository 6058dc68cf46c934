import { ScrollView } from 'react-native';
import useRefreshControl from '../hooks/useRefreshControl';
import { layout } from '../styles/layout';

/** A screen's scrolling body. */
const Page = ({ onRefresh, children }) => (
  <ScrollView
    contentContainerStyle={layout.page}
    keyboardShouldPersistTaps="handled"
    refreshControl={useRefreshControl(onRefresh)}
  >
    {children}
  </ScrollView>
);

export default Page;
