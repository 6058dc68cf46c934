import { multiply, dollars, sum } from '@amberline/rules/money';
import { priceOn } from '@amberline/rules/prices';
import { SHORT_DAYS } from '@amberline/rules/shorts';
import { countOf } from '@amberline/rules/words';
import orderBy from 'lodash/orderBy';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { shortsQuery } from '../../../api/shorts';
import Button from '../../../components/controls/Button';
import { productText } from '../../../components/documents/findLines';
import Lines from '../../../components/documents/Lines';
import { BY_NAME } from '../../../components/documents/sorts';
import useLines from '../../../components/documents/useLines';
import Notice from '../../../components/feedback/Notice';
import Footer from '../../../components/frame/Footer';
import PendingScreen from '../../../components/frame/PendingScreen';
import Screen from '../../../components/frame/Screen';
import PricesAsOf from '../../../components/products/PricesAsOf';
import SetAsideNotice from '../../../components/sync/SetAsideNotice';
import useQuery from '../../../hooks/data/useQuery';
import useShorts from '../../../hooks/data/useShorts';
import useToday from '../../../hooks/device/useToday';
import usePane from '../../../hooks/screen/usePane';
import useAttempt from '../../../hooks/tasks/useAttempt';
import useMissingRole from '../../../hooks/tasks/useMissingRole';
import { selectTodaysDrafts } from '../../../redux/slices/draftSelectors';
import {
  reorderShorts,
  setShortsDismissed,
} from '../../../redux/thunks/shorts';
import { showToast } from '../../../utils/toast';
import ShortLine, { SHORT_COLUMNS } from './components/ShortLine';
import { needsOwnTap } from './components/SwapOffer';

const SORTS = {
  'Latest first': shorts => orderBy(BY_NAME.Name(shorts), 'orderedAt', 'desc'),
  ...BY_NAME,
};

const textOf = ({ product, orderName, reason }) =>
  [productText(product), orderName, reason].join(' ');

const AddAll = ({ offers, today }) => {
  const attempt = useAttempt();
  const pane = usePane();
  const draftName = useSelector(state => selectTodaysDrafts(state)[0]?.name);
  const total = sum(
    offers.map(({ product, qty }) =>
      multiply(priceOn(today, product.price), qty),
    ),
  );

  const add = () => {
    const draft = attempt(reorderShorts(offers));
    if (draft) {
      pane.openInTab('Orders', 'Order', { id: draft.id });
    }
  };

  return (
    <Footer
      caption={`For ${draftName ?? 'a new order'}`}
      figure={dollars(total)}
    >
      <Button
        label={`Add ${countOf(offers.length, 'line')}`}
        icon="cart-plus"
        onPress={add}
      />
    </Footer>
  );
};

const Shorts = ({ shorts, query }) => {
  const attempt = useAttempt();
  const missingRole = useMissingRole('buyer');
  const today = useToday();
  const view = useLines(shorts, {
    sorts: SORTS,
    keyOf: short => short.id,
    textOf,
  });
  const listed = view.items;
  const offers = listed
    .filter(({ product, offer }) => offer && !needsOwnTap(product, offer))
    .map(short => short.offer);

  const add = useLatestCallback(offer => attempt(reorderShorts([offer])));
  const dismiss = useLatestCallback(some => {
    if (attempt(setShortsDismissed(some, true))) {
      showToast({
        tone: 'info',
        title: `Dismissed ${some.length === 1 ? some[0].product.name : countOf(some.length, 'short')}`,
        detail: 'Tap to undo.',
        onPress: () => attempt(setShortsDismissed(some, false)),
      });
    }
  });

  return (
    <Screen title="Shorts" subtitle={`Last ${SHORT_DAYS} days`}>
      <Lines
        view={view}
        columns={SHORT_COLUMNS}
        onRefresh={query.refresh}
        header={
          <>
            <SetAsideNotice query={shortsQuery()} />
            {missingRole && <Notice title={missingRole} />}
          </>
        }
        caption={
          <PricesAsOf
            products={shorts.map(short => short.product)}
            isCurrent={query.isCurrent}
          />
        }
        renderLine={short => (
          <ShortLine
            short={short}
            today={today}
            actions={missingRole ? null : { add, dismiss }}
          />
        )}
        footer={
          !missingRole &&
          listed.length > 1 && (
            <Button
              kind="quiet"
              label={`Dismiss these ${listed.length}`}
              onPress={() => {
                dismiss(listed);
                view.find('');
              }}
            />
          )
        }
        empty={{
          icon: 'check-circle-outline',
          title: 'Nothing is short',
          message:
            "What you order and don't get shows here, until you order it again.",
        }}
      />
      {!missingRole && offers.length > 0 && (
        <AddAll offers={offers} today={today} />
      )}
    </Screen>
  );
};

const ShortsScreen = () => {
  const query = useQuery(shortsQuery());
  const shorts = useShorts();
  return shorts ? (
    <Shorts shorts={shorts} query={query} />
  ) : (
    <PendingScreen title="Shorts" query={query} />
  );
};

export default ShortsScreen;
