import { fitsGuideline } from '@protocol/core/library';
import type { ContentItem } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../components';

/** A recipe that does not fit says so, since a missing badge is easily overlooked. */
const GuidelineBadge = ({ recipe }: { recipe: ContentItem }): ReactElement => {
  const { t } = useTranslation();
  return fitsGuideline(recipe) ? (
    <Pill tone="good" icon="check" label={t('learn.fitsGuideline')} />
  ) : (
    <Pill icon="minus" label={t('learn.notMarked')} />
  );
};

export default GuidelineBadge;
