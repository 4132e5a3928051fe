import type { ItemSlip } from '@protocol/core/progress';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeStanding, taskNamer } from '../../plan/wording';
import { routineNamer } from '../../progress/planWords';
import ShareRow from '../../progress/ShareRow';

interface ItemSlipsProps {
  title: string;
  items: ItemSlip[];
  /** How many of the lowest show before the rest are asked for. */
  first: number;
}

const ItemSlips = ({ title, items, first }: ItemSlipsProps): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [showsAll, setShowsAll] = useState(false);
  if (items.length === 0) return null;
  const nameOf = taskNamer(items.map(({ subject }) => subject.task));

  const dosesInWords = ({ subject, doses }: ItemSlip): string[] => {
    if (doses.length === 1) return [];
    const routineOf = routineNamer(
      t,
      doses.map(({ task }) => task),
    );
    return doses.map((dose) =>
      [
        t('progress.slips.dose', { routine: routineOf(dose.task), done: dose.done, due: dose.due }),
        dose.standing !== subject.standing && describeStanding(dose),
      ]
        .filter(Boolean)
        .join(' · '),
    );
  };

  return (
    <Section title={title}>
      {(showsAll ? items : items.slice(0, first)).map((item) => (
        <ShareRow
          key={item.subject.task.taskId}
          title={nameOf(item.subject.task)}
          share={item}
          detail={[describeStanding(item.subject), ...dosesInWords(item)].filter(Boolean).join('\n')}
          onPress={() => navigation.push('TaskProgress', { taskId: item.subject.task.taskId })}
        />
      ))}
      {!showsAll && items.length > first && (
        <Button
          variant="secondary"
          label={t('progress.slips.showAll', { count: items.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
};

export default ItemSlips;
