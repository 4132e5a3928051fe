import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../components';
import type { Look } from '../constants/grades';

const LookPill = ({ look: { tone, icon, labelKey } }: { look: Look }): ReactElement => {
  const { t } = useTranslation();
  return <Pill tone={tone} icon={icon} label={t(labelKey)} />;
};

export default LookPill;
