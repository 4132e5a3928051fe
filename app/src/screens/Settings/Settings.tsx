import { UNITS } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeProfile } from '../../account/profile';
import { cityOf } from '../../account/zone';
import { Card, MenuRow, Screen, Section, SingleChoice, Text, TimeField, trySaving } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useUser } from '../../hooks/useUser';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import ReminderSettings from '../../reminders/ReminderSettings';
import { replica } from '../../store';
import DeleteAccountButton from './DeleteAccountButton';
import NameField from './NameField';
import SignOutButton from './SignOutButton';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));

const Settings = (): ReactElement => {
  const { t } = useTranslation();
  const { account } = useSession();
  const user = useUser();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('settings.title')}>
      <Card>
        <NameField />
      </Card>
      <Card>
        <SingleChoice
          label={t('settings.glucoseUnit')}
          hint={t('settings.glucoseUnitHint')}
          options={UNIT_OPTIONS}
          value={user.glucoseUnit}
          onChange={(glucoseUnit) => trySaving(() => changeProfile(replica, { glucoseUnit }))}
        />
      </Card>
      <Card>
        <TimeField
          savesOnLeaving
          label={t('settings.bedtime')}
          hint={t('settings.bedtimeHint')}
          value={user.bedtime}
          onChange={(bedtime) => trySaving(() => changeProfile(replica, { bedtime }))}
        />
      </Card>
      <MenuRow
        icon="earth"
        label={t('settings.zone.title')}
        detail={cityOf(user.timezone)}
        onPress={() => navigation.navigate('TimeZone')}
      />
      <ReminderSettings />
      <Section title={t('settings.account')}>
        <MenuRow
          icon="fingerprint"
          label={t('passkeys.title')}
          detail={t('passkeys.row')}
          onPress={() => navigation.navigate('Passkeys')}
        />
        <Card>
          <Text>{t('settings.signedInAs', { email: account?.email ?? '' })}</Text>
          <Text variant="detail" color="secondary">
            {t('settings.signOutHint')}
          </Text>
          <SignOutButton />
          <DeleteAccountButton />
        </Card>
      </Section>
    </Screen>
  );
};

export default Settings;
