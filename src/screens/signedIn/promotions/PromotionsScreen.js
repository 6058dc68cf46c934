import { countOf } from '@amberline/rules/words';
import { promotionsQuery } from '../../../api/promotions';
import Badge from '../../../components/Badge';
import List from '../../../components/List';
import Screen from '../../../components/Screen';
import SummaryCard from '../../../components/SummaryCard';
import useList from '../../../hooks/useList';
import useToday from '../../../hooks/useToday';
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
