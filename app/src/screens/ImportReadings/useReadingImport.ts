import { livedTimeAt } from '@protocol/core/calendar';
import {
  openMeterFile,
  type LoggedImport,
  type MeterFileAnswers,
  type MeterFileOptions,
  type MeterFileQuestion,
  type MeterFileRefusal,
} from '@protocol/core/meter-files';
import { LIMITS } from '@protocol/core/records';
import { useRef, useState } from 'react';
import { newId } from '../../device/ids';
import { pickFile } from '../../device/pickFile';
import { useUser } from '../../hooks/useUser';
import {
  previewImport,
  storeImport,
  undoImport,
  type ImportPreview,
  type PickedFile,
} from '../../readings/importReadings';
import { clock, replica } from '../../store';
import type { Amount } from './formatAmount';

interface ImportWork {
  status: 'working';
  work: 'reading' | 'saving' | 'undoing';
  share: number;
}

export type RestingStage =
  MeterFileRefusal | { status: 'start' | 'undone' | 'unreadable' } | ({ status: 'added' } & Amount);

type Stage = RestingStage | ImportWork | MeterFileQuestion | ImportPreview;

interface ReadingImport {
  stage: Stage;
  pick: () => Promise<void>;
  answer: (answers: MeterFileAnswers) => Promise<void>;
  /** Asks every question again, but for the columns. */
  askAgain: (preview: ImportPreview) => Promise<void>;
  /** These two reject if the device cannot store the change. */
  add: (preview: ImportPreview) => Promise<void>;
  undo: (logged: LoggedImport) => Promise<void>;
}

/** Leads from picking a file, through its questions and preview, to stored readings. */
export const useReadingImport = (): ReadingImport => {
  const { timezone } = useUser();
  const [stage, setStage] = useState<Stage>({ status: 'start' });
  const file = useRef<PickedFile & { answers: Partial<MeterFileOptions> }>({ name: '', sheets: [], answers: {} });

  const begin = (work: ImportWork['work']): ((share: number) => void) => {
    const show = (share: number): void => setStage({ status: 'working', work, share });
    show(0);
    return show;
  };
  const showUnreadable = (): void => setStage({ status: 'unreadable' });

  const answer = (added: MeterFileAnswers): Promise<void> => {
    const options = { ...Object.assign(file.current.answers, added), timezone, now: clock.now() };
    return previewImport(replica, file.current, options, begin('reading')).then(setStage, showUnreadable);
  };

  const pick = async (): Promise<void> => {
    const picked = await pickFile(LIMITS.meterFileBytes);
    if (!picked) return;
    begin('reading');
    const opened = picked.bytes ? await openMeterFile(picked.bytes) : { status: 'too-large' as const };
    if (Array.isArray(opened)) {
      file.current = { name: picked.name, sheets: opened, answers: {} };
      await answer({});
    } else {
      setStage(opened);
    }
  };

  const finish = async (change: Promise<void>, outcome: RestingStage): Promise<void> => {
    file.current = { name: '', sheets: [], answers: {} };
    try {
      await change;
      setStage(outcome);
    } catch (error) {
      setStage({ status: 'start' });
      throw error;
    }
  };

  return {
    stage,
    pick: () => pick().catch(showUnreadable),
    answer,
    askAgain: ({ answers: { columns, sheet } }) => {
      file.current.answers = { recall: undefined, columns: sheet ? undefined : columns };
      return answer({});
    },
    add: (preview) => {
      const about = { id: newId(), importedAt: livedTimeAt(clock.now(), timezone) };
      return finish(storeImport(replica, preview, about, begin('saving')), {
        status: 'added',
        readingCount: preview.fresh.length,
        sensorCount: preview.sensor.length,
      });
    },
    undo: (logged) => finish(undoImport(replica, logged, begin('undoing')), { status: 'undone' }),
  };
};
