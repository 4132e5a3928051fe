import type { ContentItem } from '@protocol/core/records';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Loading, Screen, Text } from '../components';
import { CONTENT_ICONS } from '../constants/symbols';
import { space } from '../constants/theme';
import { useRecord } from '../hooks/useRecords';

interface ContentPageProps {
  category: ContentItem['category'];
  id: string;
  /** A line under the title, such as how long it takes. */
  describe?: (item: ContentItem) => string;
  children: (item: ContentItem) => ReactNode;
}

/** The title of a page of the library, and what shows while it loads or once the clinic has removed it. */
const ContentPage = ({ category, id, describe, children }: ContentPageProps): ReactElement => {
  const { t } = useTranslation();
  const item = useRecord('content', id);
  return (
    <Screen title={t(`learn.kinds.${category}`)}>
      {item === undefined && <Loading />}
      {item === null && (
        <EmptyState icon={CONTENT_ICONS[category]} message={t('clinic.removed')} hint={t('common.goneHint')} />
      )}
      {item && (
        <>
          <View style={styles.title}>
            <Text variant="figure" heading={2} maxScale={1.7}>
              {item.title}
            </Text>
            {describe && (
              <Text variant="label" color="secondary">
                {describe(item)}
              </Text>
            )}
          </View>
          {children(item)}
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ title: { gap: space.xs } });

export default ContentPage;
