import { dateOf } from '@protocol/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../components';
import { formatFullDate } from '../../locales/format';
import type { RouteProps } from '../../navigation/types';
import Blocks from '../shared/content/Blocks';
import ContentPage from '../shared/content/ContentPage';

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
