import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, confirm, EmptyState, Notice, Text } from '../../components';
import { formatNumber } from '../../locales/format';
import type { StoredImport } from '../../readings/importReadings';
import type { RestingStage } from './useReadingImport';

interface ImportStartProps {
  stage: RestingStage;
  last: StoredImport | null | undefined;
  onUndo: (stored: StoredImport) => void;
}

const ImportStart = ({ stage, last, onUndo }: ImportStartProps): ReactElement => {
  const { t } = useTranslation();
  const { status } = stage;
  const figures = { count: last?.count ?? 0, total: formatNumber(last?.count ?? 0), name: last?.fileName ?? '' };
  const columns = ('columns' in stage && stage.columns.join(', ')) || t('readingFiles.import.noColumns');

  const askToUndo = async (stored: StoredImport): Promise<void> => {
    const isAgreed = await confirm({
      title: t('readingFiles.import.undoQuestion'),
      message: t('readingFiles.import.undoMessage', { name: stored.fileName }),
      confirmLabel: t('readingFiles.import.undoConfirm'),
      destructive: true,
    });
    if (isAgreed) onUndo(stored);
  };

  return (
    <>
      {status === 'undone' && <Notice tone="good" message={t('readingFiles.import.undone')} />}
      {status !== 'start' && status !== 'added' && status !== 'undone' && (
        <Notice
          tone="danger"
          title={t('readingFiles.import.refused')}
          message={t(`readingFiles.import.problems.${status}`, { columns })}
        />
      )}
      {status === 'added' ? (
        <Notice
          tone="good"
          title={t('readingFiles.import.added', figures)}
          message={t('readingFiles.import.addedHint')}
        />
      ) : (
        <EmptyState
          icon="file-import-outline"
          message={t('readingFiles.import.intro')}
          hint={t('readingFiles.import.introHint')}
        />
      )}
      {last && (
        <Card>
          <Text variant="heading" heading={2}>
            {t('readingFiles.import.last')}
          </Text>
          <Text color="secondary">{t('readingFiles.import.lastDetail', figures)}</Text>
          <Button
            variant="secondary"
            icon="undo"
            label={t('readingFiles.import.undo')}
            onPress={() => askToUndo(last)}
          />
        </Card>
      )}
    </>
  );
};

export default ImportStart;
