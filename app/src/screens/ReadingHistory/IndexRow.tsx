import type { IndexPair } from '@protocol/core/readings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components';
import { useUser } from '../../hooks/useUser';
import { formatNumber } from '../../locales/format';
import { formatMeasuredAt, formatReading } from '../../locales/formatReading';

const IndexRow = ({ glucose, ketone, index }: IndexPair): ReactElement => {
  const { t } = useTranslation();
  const { glucoseUnit } = useUser();
  const parts = t('readings.index.parts', {
    glucose: formatReading(glucose, glucoseUnit),
    ketones: formatReading(ketone, glucoseUnit),
  });
  return (
    <MenuRow
      label={t('readings.index.value', { index: formatNumber(index, 1) })}
      detail={`${formatMeasuredAt(glucose)}\n${parts}`}
    />
  );
};

export default IndexRow;
