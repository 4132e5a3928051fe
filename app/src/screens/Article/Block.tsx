import type { BodyBlock } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Section, Text } from '../../components';
import { formatNumber } from '../../locales/format';
import { styles } from './styles';

const Block = ({ block }: { block: BodyBlock }): ReactElement => {
  const { t } = useTranslation();
  if ('text' in block) {
    if (block.type === 'heading') return <Section title={block.text} />;
    const text = <Text>{block.text}</Text>;
    return block.type === 'tip' ? <Card tone="info">{text}</Card> : text;
  }
  const list = (
    <View role="list" style={styles.list}>
      {block.items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Text variant="strong" color="action">
            {block.type === 'steps' ? `${formatNumber(index + 1)}.` : '•'}
          </Text>
          <Text style={styles.words}>{item}</Text>
        </View>
      ))}
    </View>
  );
  return block.type === 'list' ? (
    list
  ) : (
    <Section title={t(`learn.${block.type}`)}>
      <Card>{list}</Card>
    </Section>
  );
};

export default Block;
