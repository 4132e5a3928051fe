import { dateOf } from '@protocol/core/calendar';
import { loggedImports, type LoggedImport } from '@protocol/core/meter-files';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, confirm, EmptyState, Notice, Section, Text } from '../../components';
import { useAllRecords } from '../../hooks/useRecords';
import { formatMediumDate } from '../../locales/format';
import { formatRange } from '../../locales/formatRange';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatAmount } from './formatAmount';
import type { RestingStage } from './useReadingImport';

const IMPORTS_AT_ONCE = 10;

interface ImportStartProps {
  stage: RestingStage;
  onUndo: (logged: LoggedImport) => void;
}

const ImportStart = ({ stage, onUndo }: ImportStartProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const parts = useAllRecords('imports');
  const imports = useMemo(() => loggedImports(parts ?? []), [parts]);
  const [shown, setShown] = useState(IMPORTS_AT_ONCE);
  const { status } = stage;
  const nameOf = ({ fileNames }: LoggedImport): string => fileNames.join(', ') || t('importing.unnamed');
  const seeSensor = { label: t('importing.seeSensor'), onPress: () => navigation.navigate('Sensor') };

  const askToUndo = async (logged: LoggedImport): Promise<void> => {
    const isAgreed = await confirm({
      title: t('importing.undoQuestion', { amount: formatAmount(logged) }),
      message: t('importing.undoMessage', { name: nameOf(logged) }),
      confirmLabel: t('importing.undoConfirm'),
      destructive: true,
    });
    if (isAgreed) onUndo(logged);
  };

  return (
    <>
      {status === 'undone' && <Notice tone="good" message={t('importing.undone')} />}
      {status !== 'start' && status !== 'added' && status !== 'undone' && (
        <Notice tone="danger" title={t('importing.refused')} message={t(`importing.problems.${status}`)} />
      )}
      {stage.status === 'added' ? (
        <Notice
          tone="good"
          title={t('importing.added', { amount: formatAmount(stage) })}
          message={t('importing.addedHint')}
          action={stage.sensorCount > 0 ? seeSensor : undefined}
        />
      ) : (
        <EmptyState icon="file-import-outline" message={t('importing.intro')} hint={t('importing.introHint')} />
      )}
      {imports.length > 0 && (
        <Section title={t('importing.earlier')}>
          {imports.slice(0, shown).map((logged) => (
            <Card key={logged.id}>
              <Text variant="strong" heading={3}>
                {nameOf(logged)}
              </Text>
              <Text color="secondary">
                {t('importing.holds', { amount: formatAmount(logged), dates: formatRange(logged.range) })}
                {'\n'}
                {t('importing.importedOn', { date: formatMediumDate(dateOf(logged.importedAt)) })}
              </Text>
              <Button variant="secondary" icon="undo" label={t('importing.undo')} onPress={() => askToUndo(logged)} />
            </Card>
          ))}
          {imports.length > shown && (
            <Button variant="link" label={t('importing.showMore')} onPress={() => setShown(shown + IMPORTS_AT_ONCE)} />
          )}
        </Section>
      )}
    </>
  );
};

export default ImportStart;
