import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import ArticleCover from './ArticleCover';
import Badge from '../../../../src/components/Badge';
import Card from '../../../../src/components/Card';
import IconTile from '../../../../src/components/IconTile';
import Text from '../../../../src/components/Text';
import { SPACE } from '../../../../src/constants/layout';
import { useHasLargeText } from '../../../../src/hooks/useHasLargeText';
import { describeReason, formatReadingTime, getArticleTopic } from '../articleDisplay';

export default function ArticleCard({ article, isFeatured = false, isReasonShown = true }) {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { label, icon, tone } = getArticleTopic(article);

  return (
    <Card
      hasPadding={false}
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    >
      {isFeatured && <ArticleCover article={article} />}
      <View style={styles.content}>
        <View style={styles.header}>
          {!isFeatured && !hasLargeText && <IconTile icon={icon} tone={tone} />}
          <View style={styles.titles}>
            <Text variant={isFeatured ? 'subheading' : 'body'} isBold>
              {article.title}
            </Text>
            <Text variant="secondary">{`${label} · ${formatReadingTime(article)}`}</Text>
          </View>
        </View>
        {article.summary !== null && <Text variant="secondary">{article.summary}</Text>}
        {isReasonShown && article.reason && (
          <Badge icon="sparkles" tone={tone} label={describeReason(article.reason)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg, gap: SPACE.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
});
