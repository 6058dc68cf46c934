import { roleName } from '@amberline/rules/roles';
import upperFirst from 'lodash/upperFirst';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Menu from '../../../components/controls/Menu';
import Card from '../../../components/display/Card';
import Text from '../../../components/display/Text';
import Page from '../../../components/frame/Page';
import Screen from '../../../components/frame/Screen';
import useNotifications from '../../../hooks/data/useNotifications';
import useRecallsToCheck from '../../../hooks/data/useRecallsToCheck';
import { selectStore, selectUser } from '../../../redux/slices/accountSlice';
import { selectSetAsideCount } from '../../../redux/slices/outboxSlice';
import { dotted, unbroken } from '../../../utils/text';
import SignOutButton from './components/SignOutButton';

const MoreScreen = () => {
  const user = useSelector(selectUser);
  const store = useSelector(selectStore);
  const setAside = useSelector(selectSetAsideCount);
  const recalls = useRecallsToCheck().length;
  const unread = useNotifications().unread.length;

  return (
    <Screen title="More">
      <Page>
        <Card>
          <Text variant="heading">{user.displayName}</Text>
          <View>
            <Text variant="detail">
              {dotted(store.name, unbroken(`Account ${store.accountNumber}`))}
            </Text>
            <Text variant="detail">
              {upperFirst(user.roles.map(roleName).join(', '))}
            </Text>
          </View>
        </Card>
        <Menu
          rows={[
            {
              screen: 'Invoices',
              icon: 'receipt-text-outline',
              label: 'Invoices',
            },
            {
              screen: 'Claims',
              icon: 'cash-refund',
              label: 'Claims and returns',
            },
            {
              screen: 'RecallsToCheck',
              icon: 'alert-octagon-outline',
              label: 'Recalls to check',
              alert: recalls > 0 && String(recalls),
            },
            {
              screen: 'News',
              icon: 'newspaper-variant-outline',
              label: 'News and recalls',
            },
            { screen: 'Promotions', icon: 'tag-outline', label: 'Promotions' },
            { screen: 'Packs', icon: 'data-matrix-scan', label: 'Find a pack' },
            { screen: 'Community', icon: 'forum-outline', label: 'Community' },
            {
              screen: 'Notifications',
              icon: 'bell-outline',
              label: 'Notifications',
              alert: unread > 0 && `${unread} unread`,
            },
          ]}
        />
        <Menu
          rows={[
            { screen: 'Scanner', icon: 'barcode-scan', label: 'Scanner' },
            { screen: 'Printer', icon: 'printer-outline', label: 'Printer' },
            { screen: 'Settings', icon: 'cog-outline', label: 'Settings' },
            {
              screen: 'Sync',
              icon: 'cloud-sync-outline',
              label: 'Waiting changes',
              alert: setAside > 0 && `${setAside} set aside`,
            },
          ]}
        />
        <SignOutButton />
      </Page>
    </Screen>
  );
};

export default MoreScreen;
