import { View } from 'react-native';
import { articlesQuery } from '../../../api/articles';
import Segments from '../../../components/controls/Segments';
import Card from '../../../components/display/Card';
import SummaryCard from '../../../components/display/SummaryCard';
import SearchField from '../../../components/fields/SearchField';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import Toolbar from '../../../components/frame/Toolbar';
import useList from '../../../hooks/data/useList';
import useBrowsing from '../../../hooks/screen/useBrowsing';
import usePane from '../../../hooks/screen/usePane';
import useSearchText from '../../../hooks/screen/useSearchText';
import { layout } from '../../../styles/layout';
import { formatDay } from '../../../utils/time';
import RecallBadges from './components/RecallBadges';
import RecallSummary from './components/RecallSummary';

const KINDS = { news: 'News', recall: 'Recalls', newsletter: 'Newsletter' };

const ArticleRow = ({ article }) => (
  <SummaryCard
    screen="Article"
    id={article.id}
    title={article.title}
    detail={formatDay(article.publishedAt)}
  />
);

const RecallRow = ({ recall }) => {
  const pane = usePane();
  return (
    <Card
      onPress={() => pane.open('Article', { id: recall.id })}
      isSelected={pane.openRoute?.params?.id === recall.id}
    >
      <RecallSummary recall={recall} />
      <View style={layout.wrap}>
        <RecallBadges recall={recall} />
      </View>
    </Card>
  );
};

const NewsScreen = () => {
  const [kind, setKind] = useBrowsing('articleKind');
  const [typed, setTyped] = useBrowsing('recallSearch');
  const search = useSearchText(typed);
  const q = kind === 'recall' ? search : '';
  const list = useList(articlesQuery(kind, q));

  return (
    <Screen title="News and recalls">
      <Segments options={KINDS} value={kind} onChange={setKind} />
      {kind === 'recall' && (
        <Toolbar>
          <SearchField
            label="Name, NDC, lot or recall number"
            value={typed}
            onChangeText={setTyped}
          />
        </Toolbar>
      )}
      <List
        key={kind}
        list={list}
        renderItem={article =>
          kind === 'recall' ? (
            <RecallRow recall={article} />
          ) : (
            <ArticleRow article={article} />
          )
        }
        empty={
          q
            ? {
                icon: 'magnify-close',
                title: `No recall matches “${q}”`,
                message: 'Try fewer words, or the NDC.',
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
