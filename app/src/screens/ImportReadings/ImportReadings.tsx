import type { FileColumn } from '@protocol/core/meter-files';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loading, Screen, showBanner, trySaving } from '../../components';
import { formatPercent } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import ColumnsQuestion from './ColumnsQuestion';
import ImportStart from './ImportStart';
import PreviewList from './PreviewList';
import Question from './Question';
import TimesQuestion from './TimesQuestion';
import { useReadingImport } from './useReadingImport';

const ImportReadings = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { stage, pick, answer, askAgain, add, undo } = useReadingImport();
  const [changing, setChanging] = useState<FileColumn[]>();
  const title = t('importing.title');
  const isStoring = stage.status === 'working' && stage.work !== 'reading';
  // Leaving would hide a failure, and let a second import race this one.
  usePreventRemove(isStoring || Boolean(changing), () =>
    changing ? setChanging(undefined) : showBanner({ message: t('importing.pleaseWait') }),
  );
  const another = <Button variant="secondary" label={t('importing.chooseAnother')} onPress={pick} />;

  if (changing) {
    return (
      <ColumnsQuestion
        columns={changing}
        onAnswer={(answers) => {
          setChanging(undefined);
          void answer(answers);
        }}
      />
    );
  }

  switch (stage.status) {
    case 'working':
      return (
        <Screen title={title}>
          <Loading
            message={`${t(`importing.working.${stage.work}`)} ${formatPercent(Math.floor(stage.share * 100))}`}
          />
        </Screen>
      );
    case 'question':
      if (stage.about === 'columns') {
        return <ColumnsQuestion columns={stage.columns} lacks={stage.lacks} another={another} onAnswer={answer} />;
      }
      if (stage.about === 'times') {
        return <TimesQuestion slots={stage.slots} onAnswer={answer} onColumns={() => setChanging(stage.columns)} />;
      }
      return (
        <Screen title={title} footer={another}>
          <Question question={stage} onAnswer={answer} />
        </Screen>
      );
    case 'preview':
      return (
        <PreviewList
          preview={stage}
          another={another}
          onColumns={() => setChanging(stage.columns)}
          onAnswers={() => askAgain(stage)}
          onAdd={() => trySaving(() => add(stage))}
        />
      );
    default: {
      const action =
        stage.status === 'added' ? (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        ) : (
          <Button label={t('importing.choose')} icon="file-outline" onPress={pick} />
        );
      return (
        <Screen title={title} footer={action}>
          <ImportStart stage={stage} onUndo={(logged) => trySaving(() => undo(logged))} />
        </Screen>
      );
    }
  }
};

export default ImportReadings;
