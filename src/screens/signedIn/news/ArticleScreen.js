import upperFirst from 'lodash/upperFirst';
import { useSelector } from 'react-redux';
import { articleQuery } from '../../../api/articles';
import PendingScreen from '../../../components/frame/PendingScreen';
import Screen from '../../../components/frame/Screen';
import useQuery from '../../../hooks/data/useQuery';
import { selectListed } from '../../../redux/slices/readsSlice';
import ArticleBody from './components/ArticleBody';
import Recall from './components/Recall';

const ArticleScreen = ({ id }) => {
  const query = useQuery(articleQuery(id));
  // Lists hold whole articles, so one that was never opened can still be read offline.
  const listed = useSelector(state => selectListed(state, '/articles?', id));
  const article = query.data === undefined ? listed : query.data;

  if (!article) {
    return <PendingScreen title="Article" query={query} />;
  }
  return (
    <Screen title={upperFirst(article.kind)}>
      {article.kind === 'recall' ? (
        <Recall recall={article} onRefresh={query.refresh} />
      ) : (
        <ArticleBody article={article} />
      )}
    </Screen>
  );
};

export default ArticleScreen;
