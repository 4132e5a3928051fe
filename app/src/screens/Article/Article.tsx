import { fitsGuideline } from '@protocol/core/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Pill, Screen, Text } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/types';
import Block from './Block';
import { styles } from './styles';
import TownHallPlayer from './TownHallPlayer';

const Article = ({ route }: RouteProps<'Article'>): ReactElement => {
  const { t } = useTranslation();
  const item = useRecord('content', route.params.id);
  if (!item) {
    return (
      <Screen title={t('learn.title')}>
        {item === null ? <EmptyState icon="book-open-outline" message={t('learn.removed')} /> : <Loading />}
      </Screen>
    );
  }
  return (
    <Screen title={t(`learn.kinds.${item.category}`)}>
      <Text variant="figure" heading={2}>
        {item.title}
      </Text>
      {fitsGuideline(item) && <Pill tone="good" icon="check" label={t('learn.fitsGuideline')} style={styles.badge} />}
      {(item.mediaUrl ?? item.audioUrl) && <TownHallPlayer item={item} />}
      {!!item.summary && <Text color="secondary">{item.summary}</Text>}
      {item.bodyBlocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </Screen>
  );
};

export default Article;
