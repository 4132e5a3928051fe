import { UNITS } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Screen, Section, SingleChoice, Text, trySaving } from '../../components';
import { useSession } from '../../hooks/useSession';
import { changeUser, useUser } from '../../hooks/useUser';
import SignOutButton from './SignOutButton';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));

const Settings = (): ReactElement => {
  const { t } = useTranslation();
  const { account } = useSession();
  const user = useUser();
  return (
    <Screen title={t('settings.title')}>
      <Card>
        <SingleChoice
          label={t('settings.glucoseUnit')}
          hint={t('settings.glucoseUnitHint')}
          options={UNIT_OPTIONS}
          value={user.glucoseUnit}
          onChange={(glucoseUnit) => trySaving(() => changeUser({ glucoseUnit }))}
        />
      </Card>
      <Section title={t('settings.account')}>
        <Card>
          <Text color="secondary">{t('settings.signedInAs', { email: account?.email ?? '' })}</Text>
          <SignOutButton />
        </Card>
      </Section>
    </Screen>
  );
};

export default Settings;
