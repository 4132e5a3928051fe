import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loading, Screen, showBanner, trySaving } from '../../components';
import { formatPercent } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import ImportStart from './ImportStart';
import PreviewList from './PreviewList';
import Question from './Question';
import { useReadingImport } from './useReadingImport';

const ImportReadings = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { stage, fileName, last, pick, answer, add, undo } = useReadingImport();
  const title = t('readingFiles.import.title');
  const isStoring = stage.status === 'working' && stage.work !== 'reading';
  // Leaving would hide a failure, and let a second import race this one.
  usePreventRemove(isStoring, () => showBanner({ message: t('readingFiles.import.pleaseWait') }));
  const another = <Button variant="secondary" label={t('readingFiles.import.chooseAnother')} onPress={pick} />;

  switch (stage.status) {
    case 'working':
      return (
        <Screen title={title}>
          <Loading
            message={`${t(`readingFiles.import.working.${stage.work}`)} ${formatPercent(Math.floor(stage.share * 100))}`}
          />
        </Screen>
      );
    case 'question':
      return (
        <Screen title={title} footer={another}>
          <Question question={stage} onAnswer={answer} />
        </Screen>
      );
    case 'preview':
      return (
        <PreviewList preview={stage} fileName={fileName} another={another} onAdd={() => trySaving(() => add(stage))} />
      );
    default: {
      const action =
        stage.status === 'added' ? (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        ) : (
          <Button label={t('readingFiles.import.choose')} icon="file-outline" onPress={pick} />
        );
      return (
        <Screen title={title} footer={action}>
          <ImportStart stage={stage} last={last} onUndo={(stored) => trySaving(() => undo(stored))} />
        </Screen>
      );
    }
  }
};

export default ImportReadings;
