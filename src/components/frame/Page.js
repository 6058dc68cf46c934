import { ScrollView } from 'react-native';
import { layout } from '../../styles/layout';
import useRefreshControl from './useRefreshControl';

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
