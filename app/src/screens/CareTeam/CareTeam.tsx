import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Loading, Screen, showBanner, Text } from '../../components';
import { openDialer, openMail } from '../../device/contact';
import { useTeamMembers } from '../../hooks/useClinicRecords';
import NothingPublished from '../shared/NothingPublished';

const CareTeam = (): ReactElement => {
  const { t } = useTranslation();
  const members = useTeamMembers();
  const reach = (open: (to: string) => Promise<void>, to: string): void =>
    void open(to).catch(() => showBanner({ tone: 'danger', message: t('clinic.careTeam.noApp', { to }) }));
  return (
    <Screen title={t('clinic.careTeam.title')}>
      {!members && <Loading />}
      {members?.length === 0 && <NothingPublished icon="account-group-outline" message={t('clinic.careTeam.empty')} />}
      {members?.map(({ id, name, role, isPractitioner, phone, email }) => (
        <Card key={id} aria-label={name} tone={isPractitioner ? 'info' : undefined}>
          <Text variant="heading" heading={2}>
            {name}
          </Text>
          <Text color="secondary">{isPractitioner ? `${t('clinic.careTeam.practitioner')} · ${role}` : role}</Text>
          {phone && <Text selectable>{phone}</Text>}
          {email && <Text selectable>{email}</Text>}
          {phone && (
            <Button
              icon="phone"
              label={t('clinic.careTeam.call')}
              spokenLabel={t('clinic.careTeam.callName', { name })}
              onPress={() => reach(openDialer, phone)}
            />
          )}
          {email && (
            <Button
              variant="secondary"
              icon="email-outline"
              label={t('clinic.careTeam.email')}
              spokenLabel={t('clinic.careTeam.emailName', { name })}
              onPress={() => reach(openMail, email)}
            />
          )}
        </Card>
      ))}
    </Screen>
  );
};

export default CareTeam;
