import type { Slip } from '@protocol/core/progress';
import type { ReactElement } from 'react';
import { Card, Section } from '../../components';
import { ShareLines } from '../../progress/ShareRow';

interface ShareTableProps<Subject> {
  title: string;
  slips: Slip<Subject>[];
  order: readonly Subject[];
  nameOf: (subject: Subject) => string;
}

/** A few shares side by side, in their natural order. One alone compares nothing, and is left out. */
const ShareTable = <Subject,>({ title, slips, order, nameOf }: ShareTableProps<Subject>): ReactElement | null =>
  slips.length < 2 ? null : (
    <Section title={title}>
      <Card>
        {order
          .flatMap((subject) => slips.filter((slip) => slip.subject === subject))
          .map((slip) => (
            <ShareLines key={String(slip.subject)} title={nameOf(slip.subject)} share={slip} />
          ))}
      </Card>
    </Section>
  );

export default ShareTable;
