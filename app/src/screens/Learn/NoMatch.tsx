import { searchContent } from '@protocol/core/library';
import type { ContentItem } from '@protocol/core/records';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';

interface NoMatchProps {
  library: ContentItem[];
  query: string;
  onShow: (category: ContentItem['category']) => void;
}

/** Leads to a section that does have a match, so that nobody has to guess where a page is filed. */
const NoMatch = ({ library, query, onShow }: NoMatchProps): ReactElement => {
  const { t } = useTranslation();
  const other = useMemo(() => searchContent(library, query)[0]?.category, [library, query]);
  const section = other ? t(`learn.categories.${other}`) : '';
  return (
    <EmptyState
      icon="magnify"
      message={t('learn.noMatch')}
      hint={other ? t('learn.matchElsewhere', { section }) : t('learn.noMatchHint')}
      action={other && { label: t('learn.showSection', { section }), onPress: () => onShow(other) }}
    />
  );
};

export default NoMatch;
