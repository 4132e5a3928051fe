import { dateOf } from '@protocol/core/calendar';
import type { FileReading, SkippedEntry } from '@protocol/core/meter-files';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListScreen, Notice, Section, SingleChoice, Text } from '../../components';
import { formatNumber } from '../../locales/format';
import { formatRange } from '../../locales/formatRange';
import type { ImportPreview } from '../../readings/importReadings';
import { formatAmount } from './formatAmount';
import HowRead, { type HowReadProps } from './HowRead';
import PreviewRow from './PreviewRow';

const GROUPS = ['fresh', 'duplicates', 'removed', 'skipped'] as const;

interface PreviewListProps extends HowReadProps {
  /** The button that picks another file. */
  another: ReactElement;
  onAdd: () => void;
}

const someSkipped = (count: number, t: TFunction): string =>
  t('importing.someSkipped', { count, total: formatNumber(count) });

const whyNothing = ({ removed, duplicates, heldSensorCount, skipped }: ImportPreview, t: TFunction): string => {
  const [first] = skipped;
  if (removed.length + duplicates.length + heldSensorCount > 0) {
    const why = t(removed.length > 0 ? 'importing.nothing.removed' : 'importing.nothing.held');
    return first ? `${why} ${someSkipped(skipped.length, t)}` : why;
  }
  return first
    ? t('importing.nothing.skipped', { ...first, reason: t(`importing.reasons.${first.reason}`) })
    : t('importing.nothing.empty');
};

const PreviewList = ({ another, onAdd, ...howRead }: PreviewListProps): ReactElement => {
  const { t } = useTranslation();
  const { preview } = howRead;
  const { fileName, fresh, sensor, heldSensorCount, skipped } = preview;
  const groups = GROUPS.filter((name) => preview[name].length > 0);
  const [group, setGroup] = useState(groups[0] ?? 'fresh');
  const dates = [fresh[0], fresh.at(-1), sensor[0], sensor.at(-1)].flatMap((end) =>
    end ? dateOf(end.measuredAt) : [],
  );
  const [from, to] = [dates.sort()[0], dates.at(-1)];
  const amount = formatAmount({ readingCount: fresh.length, sensorCount: sensor.length });
  const options = groups.map((value) => ({
    value,
    label: t('importing.group', { name: t(`importing.groups.${value}`), total: formatNumber(preview[value].length) }),
  }));
  const leftOut = [
    heldSensorCount > 0 &&
      t('importing.sensorHeld', { amount: formatAmount({ readingCount: 0, sensorCount: heldSensorCount }) }),
    skipped.length > 0 && someSkipped(skipped.length, t),
  ].filter(Boolean);
  return (
    <ListScreen<FileReading | SkippedEntry>
      title={t('importing.title')}
      data={preview[group]}
      renderItem={({ item }) => <PreviewRow item={item} />}
      footer={from ? <Button label={t('importing.add', { amount })} onPress={onAdd} /> : another}
    >
      {from && to ? (
        <Notice
          title={fileName}
          icon="file-delimited-outline"
          message={[t('importing.found', { amount, dates: formatRange({ from, to }) }), ...leftOut].join(' ')}
        />
      ) : (
        <Notice title={t('importing.nothing.title')} message={whyNothing(preview, t)} />
      )}
      <HowRead {...howRead} />
      {options.length === 1 && <Section title={options[0]?.label ?? ''} />}
      {options.length > 1 && (
        <SingleChoice label={t('importing.show')} options={options} value={group} onChange={setGroup} />
      )}
      {(group === 'duplicates' || group === 'removed') && (
        <Text color="secondary">{t(`importing.groupHints.${group}`)}</Text>
      )}
    </ListScreen>
  );
};

export default PreviewList;
