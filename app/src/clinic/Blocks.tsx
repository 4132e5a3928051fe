import type { BodyBlock } from '@protocol/core/records';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Notice, Section, Text } from '../components';
import { space } from '../constants/theme';
import { formatNumber } from '../locales/format';
import LinkButtons from './LinkButtons';

const Block = ({ block, hasHeading }: { block: BodyBlock; hasHeading: boolean }): ReactElement => {
  const { t } = useTranslation();
  if ('text' in block) {
    if (block.type === 'heading') return <Section title={block.text} />;
    if (block.type === 'tip') return <Notice icon="lightbulb-on-outline" title={t('learn.tip')} message={block.text} />;
    return <Text>{block.text}</Text>;
  }
  const list = (
    <Card>
      <View role="list" style={styles.list}>
        {block.items.map((item, index) => (
          <View key={index} role="listitem" style={styles.item}>
            <Text variant="strong" color="action" style={styles.mark}>
              {block.type === 'steps' ? `${formatNumber(index + 1)}.` : '•'}
            </Text>
            <Text style={styles.words}>{item}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
  return block.type === 'list' || hasHeading ? list : <Section title={t(`learn.${block.type}`)}>{list}</Section>;
};

const Blocks = ({ blocks }: { blocks: readonly BodyBlock[] }): ReactElement[] =>
  blocks.map((block, index) => (
    <Fragment key={index}>
      <Block block={block} hasHeading={blocks[index - 1]?.type === 'heading'} />
      <LinkButtons text={'text' in block ? block.text : block.items.join('\n')} />
    </Fragment>
  ));

const styles = StyleSheet.create({
  list: { gap: space.md },
  item: { flexDirection: 'row', gap: space.sm },
  mark: { fontVariant: ['tabular-nums'] },
  words: { flex: 1 },
});

export default Blocks;
