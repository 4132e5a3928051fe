import { EVERYONE } from '@protocol/core/meter-files';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '../../components';
import { formatTime } from '../../locales/format';
import type { ImportPreview } from '../../readings/importReadings';

export interface HowReadProps {
  preview: ImportPreview;
  onColumns: () => void;
  onAnswers: () => void;
}

/** Which column was read as what, and the answers that were used, remembered ones too. */
const HowRead = ({ preview: { columns, answers }, onColumns, onAnswers }: HowReadProps): ReactElement => {
  const { t } = useTranslation();
  const filled = columns.filter(({ samples }) => samples.length > 0);
  const ignored = filled.filter(({ role }) => role === 'ignored').map(({ name }) => name);
  const { sheet, dateOrder, unit, year, times, halfOfDay, person } = answers;
  const answered = [
    sheet && t('importing.answers.sheet', { sheet }),
    dateOrder && t(`importing.answers.${dateOrder}`),
    unit && t('importing.answers.unit', { unit }),
    year && t('importing.answers.year', { year: String(year) }),
    halfOfDay && t(`importing.answers.${halfOfDay}`),
    person && t(`importing.answers.${person === EVERYONE ? 'everyone' : 'only'}`, { name: person }),
    times && t('importing.answers.times', { times: [...new Set(Object.values(times))].map(formatTime).join(', ') }),
  ].filter(Boolean);
  return (
    <Card>
      <Text variant="heading" heading={2}>
        {t('importing.columns.readAs')}
      </Text>
      {filled
        .filter(({ role }) => role !== 'ignored')
        .map(({ name, role, samples }) => (
          <View key={name} accessible>
            <Text variant="label">{t('importing.columns.line', { role: t(`importing.roles.${role}`), name })}</Text>
            <Text variant="detail" color="secondary">
              {samples.slice(0, role === 'date' || role === 'note' ? 1 : undefined).join(' · ')}
            </Text>
          </View>
        ))}
      {ignored.length > 0 && (
        <Text variant="detail" color="secondary">
          {t('importing.columns.ignored', { names: ignored.join(', ') })}
        </Text>
      )}
      <Button variant="secondary" label={t('importing.columns.change')} onPress={onColumns} />
      {answered.length > 0 && (
        <>
          <Text variant="detail">{answered.join('\n')}</Text>
          <Button variant="secondary" label={t('importing.answers.change')} onPress={onAnswers} />
        </>
      )}
    </Card>
  );
};

export default HowRead;
