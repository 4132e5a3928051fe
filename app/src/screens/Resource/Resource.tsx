import { dateOf } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Blocks from '../../clinic/Blocks';
import ContentPage from '../../clinic/ContentPage';
import { Card, Text } from '../../components';
import { formatFullDate } from '../../locales/format';
import type { RouteProps } from '../../navigation/types';

/** Looked up again and again, so it says how recent it is and sets its summary apart. */
const Resource = ({ route }: RouteProps<'Resource'>): ReactElement => {
  const { t } = useTranslation();
  return (
    <ContentPage
      category="resource"
      id={route.params.id}
      describe={({ publishedAt }) => t('learn.published', { date: formatFullDate(dateOf(publishedAt)) })}
    >
      {({ summary, bodyBlocks }) => (
        <>
          {!!summary && (
            <Card>
              <Text>{summary}</Text>
            </Card>
          )}
          <Blocks blocks={bodyBlocks} />
        </>
      )}
    </ContentPage>
  );
};

export default Resource;
