import type { DateRange } from '@protocol/core/calendar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, Text } from '../components';
import type { SharedFile } from '../device/share.types';
import { useAppNavigation } from '../navigation/useAppNavigation';
import PeriodChooser from './PeriodChooser';
import { useFileSharing, type Failure } from './useFileSharing';
import type { Period, PeriodChoice } from './usePeriod';

interface ShareScreenProps {
  kind: 'tasks' | 'export' | 'summary';
  period: Period;
  choices: readonly PeriodChoice[];
  makeFile: (range: DateRange) => Promise<SharedFile | undefined>;
  /** Known before the button is pressed. */
  obstacle?: Failure;
  children?: ReactNode;
}

/** Makes a file for the chosen period and hands it to the share sheet. */
const ShareScreen = ({ kind, period, choices, makeFile, obstacle, children }: ShareScreenProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isBusy, failure, share } = useFileSharing(makeFile, period.range);
  const problem = obstacle ?? failure;
  const button = (
    <Button
      label={t(isBusy ? 'readingFiles.making' : `readingFiles.${kind}.share`)}
      icon="export-variant"
      busy={isBusy}
      disabled={obstacle === 'empty' || !!period.problem}
      onPress={share}
    />
  );
  return (
    <Screen title={t(`readingFiles.${kind}.title`)} footer={button}>
      {problem && (
        <Notice
          tone={failure && failure !== 'empty' ? 'danger' : 'fair'}
          message={t(`readingFiles.failures.${problem}`)}
          action={
            problem === 'expired'
              ? { label: t('sync.signInAgain'), onPress: () => navigation.navigate('SignInAgain') }
              : undefined
          }
        />
      )}
      <Text color="secondary">{t(`readingFiles.${kind}.intro`)}</Text>
      <PeriodChooser period={period} choices={choices} />
      {children}
    </Screen>
  );
};

export default ShareScreen;
