import { readingMinutes } from '@protocol/core/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import type { RouteProps } from '../../navigation/types';
import Blocks from '../shared/content/Blocks';
import ContentPage from '../shared/content/ContentPage';

/** Read from top to bottom, so it says how long that takes. */
const Guide = ({ route }: RouteProps<'Guide'>): ReactElement => {
  const { t } = useTranslation();
  return (
    <ContentPage
      category="guide"
      id={route.params.id}
      describe={(item) => t('learn.readingTime', { count: readingMinutes(item) })}
    >
      {({ summary, bodyBlocks }) => (
        <>
          {!!summary && <Text variant="strong">{summary}</Text>}
          <Blocks blocks={bodyBlocks} />
        </>
      )}
    </ContentPage>
  );
};

export default Guide;
