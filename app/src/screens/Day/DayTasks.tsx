import type { DayTask } from '@protocol/core/adherence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, Section, Text } from '../../components';
import { OUTCOMES, TO_DO } from '../../constants/grades';
import { colors } from '../../constants/theme';
import { formatLivedTime, formatShortDate } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const DayTasks = ({ records, isToday }: { records: DayTask[]; isToday: boolean }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const happened = ({ completion, isEnteredLater }: DayTask): string | null | undefined => {
    if (completion?.status !== 'done') return completion?.reason;
    const [date, time] = [formatShortDate(completion.completedAt), formatLivedTime(completion.completedAt)];
    return isEnteredLater ? t('history.day.enteredLater', { date, time }) : t('today.status.doneAt', { time });
  };

  return (
    <>
      {Object.entries(OUTCOMES).map(([outcome, look]) => {
        const { icon, color, labelKey } = isToday && outcome === 'open' ? TO_DO : look;
        const group = records.filter((record) => record.status === outcome);
        if (group.length === 0) return null;
        return (
          <Section key={outcome} title={t(labelKey)} trailing={<Text color="secondary">{group.length}</Text>}>
            {group.map((record) => {
              const { taskId, title, dose, slot } = record.task;
              const planned = [dose, t(`tasks.slots.${slot}`)].filter(Boolean).join(' · ');
              return (
                <MenuRow
                  key={taskId}
                  icon={icon}
                  iconColor={colors[color]}
                  label={title}
                  detail={[planned, happened(record)].filter(Boolean).join('\n')}
                  onPress={() => navigation.push('TaskProgress', { taskId })}
                />
              );
            })}
          </Section>
        );
      })}
    </>
  );
};

export default DayTasks;
