import type { FileReading, SkippedEntry } from '@protocol/core/meter-files';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListScreen, Notice, SingleChoice, Text } from '../../components';
import { formatMediumDate, formatNumber } from '../../locales/format';
import type { ImportPreview } from '../../readings/importReadings';
import PreviewRow from './PreviewRow';

const GROUPS = ['fresh', 'duplicates', 'skipped'] as const;

interface PreviewListProps {
  preview: ImportPreview;
  fileName: string;
  /** The button that picks another file. */
  another: ReactElement;
  onAdd: () => void;
}

const whyNothing = ({ duplicates, skipped }: ImportPreview): 'held' | 'sensor' | 'skipped' | 'empty' => {
  if (duplicates.length > 0) return 'held';
  if (skipped.some(({ reason }) => reason === 'sensor')) return 'sensor';
  return skipped.length > 0 ? 'skipped' : 'empty';
};

const PreviewList = ({ preview, fileName, another, onAdd }: PreviewListProps): ReactElement => {
  const { t } = useTranslation();
  const [group, setGroup] = useState(GROUPS.find((name) => preview[name].length > 0) ?? 'fresh');
  const [first, last] = [preview.fresh[0], preview.fresh.at(-1)];
  const figures = { count: preview.fresh.length, total: formatNumber(preview.fresh.length) };
  const options = GROUPS.map((value) => ({
    value,
    label: t('readingFiles.import.group', {
      name: t(`readingFiles.import.groups.${value}`),
      total: formatNumber(preview[value].length),
    }),
  }));
  return (
    <ListScreen<FileReading | SkippedEntry>
      title={t('readingFiles.import.title')}
      data={preview[group]}
      renderItem={({ item }) => <PreviewRow item={item} />}
      footer={first ? <Button label={t('readingFiles.import.add', figures)} onPress={onAdd} /> : another}
    >
      {first && last ? (
        <Notice
          title={fileName}
          icon="file-delimited-outline"
          message={t('readingFiles.import.found', {
            ...figures,
            from: formatMediumDate(first.measuredAt),
            to: formatMediumDate(last.measuredAt),
          })}
        />
      ) : (
        <Notice
          title={t('readingFiles.import.nothing.title')}
          message={t(`readingFiles.import.nothing.${whyNothing(preview)}`)}
        />
      )}
      <SingleChoice label={t('readingFiles.import.show')} options={options} value={group} onChange={setGroup} />
      {group === 'duplicates' && preview.duplicates.length > 0 && (
        <Text color="secondary">{t('readingFiles.import.duplicateHint')}</Text>
      )}
    </ListScreen>
  );
};

export default PreviewList;
