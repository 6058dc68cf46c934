import upperFirst from 'lodash/upperFirst';
import { articleQuery } from '../../../api/articles';
import PendingScreen from '../../../components/frame/PendingScreen';
import Screen from '../../../components/frame/Screen';
import useQuery from '../../../hooks/data/useQuery';
import ArticleBody from './components/ArticleBody';
import Recall from './components/Recall';

const ArticleScreen = ({ id }) => {
  const query = useQuery(articleQuery(id));
  const article = query.data;

  // An answer given from a list knows the recall, and not yet its notice.
  if (article?.body === undefined) {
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
