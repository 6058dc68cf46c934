import { MAX_SEARCH_LENGTH } from '@amberline/rules/limits';
import { useDebounce } from 'use-debounce';
import { articleQuery, articlesQuery } from '../../../api/articles';
import List from '../../../components/List';
import Screen from '../../../components/Screen';
import SearchField, {
  SEARCH_DEBOUNCE_MS,
} from '../../../components/SearchField';
import Segments from '../../../components/Segments';
import SummaryCard from '../../../components/SummaryCard';
import Toolbar from '../../../components/Toolbar';
import useBrowsing from '../../../hooks/useBrowsing';
import useList from '../../../hooks/useList';
import useNewer from '../../../hooks/useNewer';
import { describeLots } from '../../../utils/stockNews';
import { dotted } from '../../../utils/text';
import { formatDay } from '../../../utils/time';
import RecallBadges from './components/RecallBadges';

const KINDS = { news: 'News', recall: 'Recalls', newsletter: 'Newsletter' };
const LOTS_IN_A_ROW = 3;

const ArticleRow = ({ article }) => (
  <SummaryCard
    screen="Article"
    id={article.id}
    title={article.title}
    detail={dotted(
      formatDay(article.publishedAt),
      article.classification,
      article.kind === 'recall' && describeLots(article, LOTS_IN_A_ROW),
    )}
  >
    <RecallBadges recall={article} />
  </SummaryCard>
);

const NewsScreen = () => {
  const [kind, setKind] = useBrowsing('articleKind');
  const [typed, setTyped] = useBrowsing('recallSearch');
  const [search] = useDebounce(
    typed.trim().slice(0, MAX_SEARCH_LENGTH),
    SEARCH_DEBOUNCE_MS,
  );
  const q = kind === 'recall' ? search : '';
  const list = useList(articlesQuery(kind, q));
  const newer = useNewer(articlesQuery(kind, q), articleQuery);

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
        list={list}
        renderItem={article => (
          <ArticleRow article={newer[article.id] ?? article} />
        )}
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
