import type { Reading, Targets } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { Pill } from '../components';
import { i18n } from '../locales';
import { useMark } from './useMark';

const LOOKS = {
  below: { tone: 'fair', icon: 'arrow-down' },
  in: { tone: 'good', icon: 'check' },
  above: { tone: 'fair', icon: 'arrow-up' },
  retest: { tone: 'low', icon: 'alert-outline' },
  urgent: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

/** A reading's advice level, or else its target class. */
const MarkPill = ({ reading, targets }: { reading: Reading; targets: Targets | undefined }): ReactElement | null => {
  const mark = useMark(reading, targets);
  if (!mark) return null;
  if (typeof mark === 'string') return <Pill label={i18n.t(`readings.classes.${mark}`)} {...LOOKS[mark]} />;
  const side = mark.cause === 'low-glucose' ? 'low' : 'high';
  return <Pill label={i18n.t(`readings.marks.${mark.level}.${side}`)} {...LOOKS[mark.level]} />;
};

export default MarkPill;
