import type { MeterFileAnswers, MeterFileQuestion, MeterFileRefusal } from '@protocol/core/meter-files';
import { LIMITS } from '@protocol/core/records';
import { useRef, useState } from 'react';
import { newId } from '../../device/ids';
import { pickTextFile } from '../../device/pickFile';
import { useLocalValue } from '../../hooks/useRecords';
import { useUser } from '../../hooks/useUser';
import {
  LAST_IMPORT,
  previewImport,
  storeImport,
  undoImport,
  type ImportPreview,
  type StoredImport,
} from '../../readings/importReadings';
import { clock, replica } from '../../store';

export interface ImportWork {
  status: 'working';
  work: 'reading' | 'saving' | 'undoing';
  share: number;
}

export type RestingStage = MeterFileRefusal | { status: 'start' | 'added' | 'undone' | 'too-large' | 'unreadable' };

type Stage = RestingStage | ImportWork | MeterFileQuestion | ImportPreview;

interface ReadingImport {
  stage: Stage;
  fileName: string;
  last: StoredImport | null | undefined;
  pick: () => Promise<void>;
  answer: (answers: MeterFileAnswers) => Promise<void>;
  /** These two reject if the device cannot store the change. */
  add: (preview: ImportPreview) => Promise<void>;
  undo: (stored: StoredImport) => Promise<void>;
}

/** Leads from picking a file, through its questions and preview, to stored readings. */
export const useReadingImport = (): ReadingImport => {
  const { timezone } = useUser();
  const [stage, setStage] = useState<Stage>({ status: 'start' });
  const [fileName, setFileName] = useState('');
  const file = useRef<{ text: string; answers: MeterFileAnswers }>({ text: '', answers: {} });

  const begin = (work: ImportWork['work']): ((share: number) => void) => {
    const show = (share: number): void => setStage({ status: 'working', work, share });
    show(0);
    return show;
  };
  const showUnreadable = (): void => setStage({ status: 'unreadable' });

  const answer = (added: MeterFileAnswers): Promise<void> => {
    const { text, answers } = file.current;
    const options = { ...Object.assign(answers, added), timezone, now: clock.now() };
    return previewImport(replica, text, options, begin('reading')).then(setStage, showUnreadable);
  };

  const pick = async (): Promise<void> => {
    const picked = await pickTextFile(LIMITS.meterFileBytes).catch(showUnreadable);
    if (picked?.text === null) {
      setStage({ status: 'too-large' });
    } else if (picked) {
      file.current = { text: picked.text, answers: {} };
      setFileName(picked.name);
      await answer({});
    }
  };

  const finish = async (change: Promise<void>, status: 'added' | 'undone'): Promise<void> => {
    try {
      await change;
      setStage({ status });
    } catch (error) {
      setStage({ status: 'start' });
      throw error;
    }
  };

  return {
    stage,
    fileName,
    last: useLocalValue<StoredImport>(LAST_IMPORT),
    pick,
    answer,
    add: ({ fresh }) => finish(storeImport(replica, fresh, { id: newId(), fileName }, begin('saving')), 'added'),
    undo: (stored) => finish(undoImport(replica, stored, begin('undoing')), 'undone'),
  };
};
