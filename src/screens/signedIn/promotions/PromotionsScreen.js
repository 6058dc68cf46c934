import { countOf } from '@amberline/rules/words';
import { promotionsQuery } from '../../../api/promotions';
import Badge from '../../../components/display/Badge';
import SummaryCard from '../../../components/display/SummaryCard';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import useList from '../../../hooks/data/useList';
import useToday from '../../../hooks/device/useToday';
import { datesOf } from './components/datesOf';

const renderPromotion = promotion => (
  <SummaryCard
    screen="Promotion"
    id={promotion.id}
    title={promotion.title}
    detail={datesOf(promotion)}
  >
    <Badge
      tone="accent"
      icon="tag"
      label={countOf(promotion.productIds.length, 'product')}
    />
  </SummaryCard>
);

const PromotionsScreen = () => {
  const today = useToday();
  const list = useList(promotionsQuery());
  return (
    <Screen title="Promotions">
      <List
        list={{
          ...list,
          items: list.items?.filter(promotion => promotion.endsAt >= today),
        }}
        renderItem={renderPromotion}
        empty={{
          icon: 'tag-outline',
          title: 'No promotions today',
          message:
            'Turn on promotion notifications in Settings to hear of the next.',
        }}
      />
    </Screen>
  );
};

export default PromotionsScreen;
