import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Card from '../../../../../src/components/Card';
import Section from '../../../../../src/components/Section';
import Text from '../../../../../src/components/Text';
import { SPACE } from '../../../../../src/constants/layout';
import { useColors } from '../../../../../src/hooks/useColors';
import { useHasLargeText } from '../../../../../src/hooks/useHasLargeText';
import { PRIVATE_DISHES_TITLE } from '../dishChoices';

const CELL_PADDING = SPACE.md / 2;

function CuisineTile({ name, emoji, index, onPress }) {
  const { pastels } = useColors();
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.cell, hasLargeText && styles.fullWidth]}>
      <Card hasPadding={false} aria-label={name} onPress={onPress} style={styles.card}>
        <View
          aria-hidden
          style={[styles.picture, { backgroundColor: pastels[index % pastels.length] }]}
        >
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </View>
        <Text isBold style={styles.name}>
          {name}
        </Text>
      </Card>
    </View>
  );
}

export default function CuisineGrid({ cards, meal }) {
  const navigation = useNavigation();

  return (
    <Section title="Cuisines">
      <View style={styles.grid}>
        <CuisineTile
          name={PRIVATE_DISHES_TITLE}
          emoji="🍲"
          index={0}
          onPress={() => navigation.navigate('PrivateDishes', { meal })}
        />
        {cards.map(({ id, name, emoji }, index) => (
          <CuisineTile
            key={id}
            name={name}
            emoji={emoji}
            index={index + 1}
            onPress={() => navigation.navigate('CuisineDishes', { cardId: id, meal })}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  fullWidth: { width: '100%' },
  card: { flexGrow: 1 },
  picture: { height: 92, alignItems: 'center', justifyContent: 'center' },
  emoji: { fontSize: 48, lineHeight: 60 },
  name: { padding: SPACE.md },
});
