import { readingMinutes } from '@protocol/core/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Blocks from '../../clinic/Blocks';
import ContentPage from '../../clinic/ContentPage';
import { Text } from '../../components';
import type { RouteProps } from '../../navigation/types';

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
