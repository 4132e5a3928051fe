import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Blocks from '../../clinic/Blocks';
import ContentPage from '../../clinic/ContentPage';
import LinkButtons from '../../clinic/LinkButtons';
import { usePublishedDate } from '../../clinic/usePublishedDate';
import { Card, Text } from '../../components';
import { formatFullDate } from '../../locales/format';
import type { RouteProps } from '../../navigation/types';

/** Looked up again and again, so it says how recent it is and sets its summary apart. */
const Resource = ({ route }: RouteProps<'Resource'>): ReactElement => {
  const { t } = useTranslation();
  const publishedOn = usePublishedDate();
  return (
    <ContentPage
      category="resource"
      id={route.params.id}
      describe={({ publishedAt }) => t('learn.published', { date: formatFullDate(publishedOn({ publishedAt })) })}
    >
      {({ summary, bodyBlocks }) => (
        <>
          {!!summary && (
            <Card>
              <Text>{summary}</Text>
            </Card>
          )}
          <LinkButtons text={summary} />
          <Blocks blocks={bodyBlocks} />
        </>
      )}
    </ContentPage>
  );
};

export default Resource;
