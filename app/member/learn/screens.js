import ArticleScreen from './ArticleScreen';
import FactorArticlesScreen from './FactorArticlesScreen';

export const LEARN_SCREENS = {
  Article: ArticleScreen,
  FactorArticles: FactorArticlesScreen,
};
