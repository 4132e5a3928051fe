import { findingsOf, type Finding, type Slips } from '@protocol/core/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, Section, type IconName } from '../../components';
import { colors } from '../../constants/theme';
import { formatPercent, formatWeekdayNumber } from '../../locales/format';

const ICONS: Record<Finding['about'], IconName> = {
  routine: 'clock-outline',
  weekday: 'calendar-week',
  item: 'format-list-checks',
};

const Findings = ({ slips }: { slips: Slips }): ReactElement => {
  const { t } = useTranslation();
  const findings = findingsOf(slips);
  const { done, due, percent } = slips.total;
  const verdict = done === due ? 'allDone' : 'noPattern';

  const headlineOf = (finding: Finding): string => {
    if (finding.about === 'routine') return t(`progress.findings.routine.${finding.slot}`);
    return finding.about === 'weekday'
      ? t('progress.findings.weekday', { weekday: formatWeekdayNumber(finding.weekday) })
      : t('progress.findings.item', { title: finding.task.title });
  };

  return (
    <Section title={t('progress.findings.title')}>
      {findings.map((finding, index) => (
        <MenuRow
          key={index}
          tone="info"
          icon={ICONS[finding.about]}
          label={headlineOf(finding)}
          detail={t(`progress.findings.against.${finding.about}`, {
            percent: formatPercent(finding.share.percent),
            done: finding.share.done,
            due: finding.share.due,
            others: formatPercent(finding.others.percent),
          })}
        />
      ))}
      {findings.length === 0 && (
        <MenuRow
          icon="check-circle-outline"
          iconColor={done === due ? colors.good : colors.secondary}
          label={t(`progress.findings.${verdict}`)}
          detail={t(`progress.findings.${verdict}Hint`, { percent: formatPercent(percent), done, due })}
        />
      )}
    </Section>
  );
};

export default Findings;
