import type { DayTask } from '@protocol/core/adherence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, Section, Text, type IconName } from '../../components';
import { colors } from '../../constants/theme';
import { formatLivedTime, formatShortDate } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const GROUPS: { outcome: DayTask['status']; icon: IconName; color: string }[] = [
  { outcome: 'done', icon: 'check-circle', color: colors.good },
  { outcome: 'notScheduled', icon: 'check-circle-outline', color: colors.secondary },
  { outcome: 'skipped', icon: 'debug-step-over', color: colors.fair },
  { outcome: 'open', icon: 'circle-outline', color: colors.muted },
];

const DayTasks = ({ records }: { records: DayTask[] }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const happened = ({ completion, isEnteredLater }: DayTask): string | null | undefined => {
    if (completion?.status !== 'done') return completion?.reason;
    const [date, time] = [formatShortDate(completion.completedAt), formatLivedTime(completion.completedAt)];
    return isEnteredLater ? t('history.day.enteredLater', { date, time }) : t('history.day.doneAt', { time });
  };

  return (
    <>
      {GROUPS.map(({ outcome, icon, color }) => {
        const group = records.filter((record) => record.status === outcome);
        if (group.length === 0) return null;
        return (
          <Section
            key={outcome}
            title={t(`history.outcomes.${outcome}`)}
            trailing={<Text color="secondary">{group.length}</Text>}
          >
            {group.map((record) => {
              const { taskId, title, dose, slot } = record.task;
              const planned = [dose, t(`tasks.slots.${slot}`)].filter(Boolean).join(' · ');
              return (
                <MenuRow
                  key={taskId}
                  icon={icon}
                  iconColor={color}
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
