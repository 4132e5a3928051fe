import { gradeOf } from '@protocol/core/adherence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Pill, Ring, Text } from '../../components';
import { GRADE_ICONS } from '../../constants/symbols';
import { tones } from '../../constants/theme';
import { formatPercent } from '../../locales/format';
import { styles } from './styles';

interface AdherenceCardProps {
  title: string;
  tally: { done: number; due: number; percent: number | null };
  footnote?: string;
}

const AdherenceCard = ({ title, tally: { done, due, percent }, footnote }: AdherenceCardProps): ReactElement => {
  const { t } = useTranslation();
  const grade = percent === null ? undefined : gradeOf(percent);
  return (
    <Card tone={grade} aria-label={title}>
      <View style={styles.summary}>
        <View style={styles.words}>
          <Text variant="heading" heading={2}>
            {title}
          </Text>
          <Text color="secondary">{grade ? t('progress.doneOfDue', { done, due }) : t('progress.nothingDue')}</Text>
          {grade && <Pill tone={grade} icon={GRADE_ICONS[grade]} label={t(`progress.grades.${grade}`)} />}
        </View>
        <Ring
          percent={percent}
          color={grade && tones[grade].accent}
          label={grade ? formatPercent(percent) : t('progress.nothingDue')}
        />
      </View>
      {!!footnote && (
        <Text variant="detail" color="secondary">
          {footnote}
        </Text>
      )}
    </Card>
  );
};

export default AdherenceCard;
