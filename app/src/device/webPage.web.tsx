import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../components/EmptyState';
import ScrollBody from '../components/ScrollBody';
import { space } from '../constants/theme';
import type { WebPageProps } from './webPage.types';

/** A site's tab belongs to the browser, where one page cannot reach another's cookies. */
export const signOutOfSites = async (): Promise<void> => undefined;

/** Most sites refuse to be framed, so a browser opens them in a tab of their own. */
const WebPage = ({ url }: WebPageProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <ScrollBody contentContainerStyle={styles.body}>
      <EmptyState
        icon="forum-outline"
        message={t('clinic.forums.intro')}
        hint={t('clinic.forums.newTab')}
        action={{ label: t('clinic.forums.open'), onPress: () => window.open(url, '_blank', 'noopener,noreferrer') }}
      />
    </ScrollBody>
  );
};

const styles = StyleSheet.create({ body: { padding: space.gutter } });

export default WebPage;
