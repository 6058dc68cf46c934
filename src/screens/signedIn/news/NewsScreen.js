import unionBy from 'lodash/unionBy';
import { articlesQuery } from '../../../api/articles';
import Segments from '../../../components/controls/Segments';
import SummaryCard from '../../../components/display/SummaryCard';
import SearchField from '../../../components/fields/SearchField';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import Toolbar from '../../../components/frame/Toolbar';
import useList from '../../../hooks/data/useList';
import useRecallsToCheck from '../../../hooks/data/useRecallsToCheck';
import useBrowsing from '../../../hooks/screen/useBrowsing';
import useSearchText from '../../../hooks/screen/useSearchText';
import { describeLots } from '../../../scanning/packWarnings';
import { dotted } from '../../../utils/text';
import { formatDay } from '../../../utils/time';
import RecallBadges from './components/RecallBadges';

const KINDS = { news: 'News', recall: 'Recalls', newsletter: 'Newsletter' };
const LOTS_IN_A_ROW = 3;

const ArticleRow = ({ article, kind }) => (
  <SummaryCard
    screen="Article"
    id={article.id}
    title={article.title}
    detail={dotted(
      article.publishedAt && formatDay(article.publishedAt),
      article.classification,
      kind === 'recall' && describeLots(article, LOTS_IN_A_ROW),
    )}
  >
    <RecallBadges recall={article} />
  </SummaryCard>
);

const NewsScreen = () => {
  const [kind, setKind] = useBrowsing('articleKind');
  const [typed, setTyped] = useBrowsing('recallSearch');
  const search = useSearchText(typed);
  const q = kind === 'recall' ? search : '';
  const list = useList(articlesQuery(kind, q));
  // All of these are on the device, however few of the others are.
  const toCheck = useRecallsToCheck();
  const items =
    kind === 'recall' && !q && toCheck.length > 0
      ? unionBy(toCheck, list.items, 'id')
      : list.items;

  return (
    <Screen title="News and recalls">
      <Segments options={KINDS} value={kind} onChange={setKind} />
      {kind === 'recall' && (
        <Toolbar>
          <SearchField
            label="Product or recall number"
            value={typed}
            onChangeText={setTyped}
          />
        </Toolbar>
      )}
      <List
        key={kind}
        list={{ ...list, items }}
        renderItem={article => <ArticleRow article={article} kind={kind} />}
        empty={
          q
            ? {
                icon: 'magnify-close',
                title: `No recall matches “${q}”`,
                message: 'Try one word of the name.',
              }
            : {
                icon: 'newspaper-variant-outline',
                title: 'Nothing here yet',
                message: 'What the wholesaler publishes shows here.',
              }
        }
      />
    </Screen>
  );
};

export default NewsScreen;
