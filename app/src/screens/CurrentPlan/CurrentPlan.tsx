import { currentPlanOn } from '@protocol/core/progress';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, EmptyState, Notice, Screen, Section, Text } from '../../components';
import { colors, space } from '../../constants/theme';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useUser } from '../../hooks/useUser';
import { formatFullDate } from '../../locales/format';
import { usePlan } from '../../plan/usePlan';
import { useFileSharing } from '../../sharing/useFileSharing';
import { planPage } from './planPage';
import { planSections, type PlanEntry } from './planSections';

const renderEntry = ({ taskId, title, dose, when, instructions, notes }: PlanEntry, index: number): ReactElement => (
  <View key={taskId} accessible style={[styles.entry, index > 0 && styles.divided]}>
    <Text variant="strong">{title}</Text>
    {!!dose && <Text>{dose}</Text>}
    {!!instructions && <Text>{instructions}</Text>}
    <Text variant="detail" color="secondary">
      {[when, ...notes].join('\n')}
    </Text>
  </View>
);

/** The plan alone, for a pharmacist, a hospital or filling a pill box. It works offline. */
const CurrentPlan = (): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const plan = usePlan();
  const { displayName } = useUser();
  const email = useSession().account?.email ?? '';
  const sections = useMemo(() => planSections(t, currentPlanOn(plan, today)), [t, plan, today]);
  const who = displayName.trim() || email;
  const asOf = t('currentPlan.asOf', { date: formatFullDate(today) });
  const { isBusy, failure, share } = useFileSharing(
    async () => ({ name: `current-plan-${today}.html`, mimeType: 'text/html', data: planPage(t, who, asOf, sections) }),
    { from: today, to: today },
  );

  if (sections.length === 0) {
    return (
      <Screen title={t('currentPlan.title')}>
        <EmptyState icon="clipboard-list-outline" message={t('currentPlan.empty')} hint={t('currentPlan.emptyHint')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('currentPlan.title')}
      footer={<Button label={t('currentPlan.share')} icon="export-variant" busy={isBusy} onPress={share} />}
    >
      {failure && <Notice tone="danger" message={t(`readingFiles.failures.${failure}`)} />}
      <View>
        <Text variant="strong">{who}</Text>
        <Text color="secondary">{asOf}</Text>
      </View>
      {sections.map(({ title, entries }) => (
        <Section key={title} title={title} trailing={<Text color="secondary">{entries.length}</Text>}>
          <Card style={styles.card}>{entries.map(renderEntry)}</Card>
        </Section>
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs, gap: 0 },
  entry: { paddingVertical: space.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});

export default CurrentPlan;
