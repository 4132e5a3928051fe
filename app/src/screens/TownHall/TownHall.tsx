import type { ContentItem } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Blocks from '../../clinic/Blocks';
import ContentPage from '../../clinic/ContentPage';
import { usePublishedDate } from '../../clinic/usePublishedDate';
import { Text } from '../../components';
import { formatFullDate } from '../../locales/format';
import type { RouteProps } from '../../navigation/types';
import TownHallPlayer from './TownHallPlayer';

const TownHall = ({ route }: RouteProps<'TownHall'>): ReactElement => {
  const { t } = useTranslation();
  const publishedOn = usePublishedDate();
  const describe = ({ publishedAt, durationSec }: ContentItem): string =>
    [
      formatFullDate(publishedOn({ publishedAt })),
      ...(durationSec ? [t('learn.minutes', { count: Math.max(1, Math.round(durationSec / 60)) })] : []),
    ].join(' · ');
  return (
    <ContentPage category="townhall" id={route.params.id} describe={describe}>
      {(item) => (
        <>
          {!!(item.mediaUrl ?? item.audioUrl) && <TownHallPlayer key={item.id} item={item} />}
          {!!item.summary && <Text color="secondary">{item.summary}</Text>}
          <Blocks blocks={item.bodyBlocks} />
        </>
      )}
    </ContentPage>
  );
};

export default TownHall;
