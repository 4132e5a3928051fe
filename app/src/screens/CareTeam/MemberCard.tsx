import type { CareTeamMember } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, Card, Pill, showBanner, Text } from '../../components';
import { space } from '../../constants/theme';
import { openDialer, openMail } from '../../device/contact';

const MemberCard = ({ name, role, isPractitioner, phone, email }: CareTeamMember): ReactElement => {
  const { t } = useTranslation();
  const reach = (open: (to: string) => Promise<void>, to: string): void =>
    void open(to).catch(() => showBanner({ tone: 'danger', message: t('clinic.careTeam.noApp', { to }) }));
  return (
    <Card aria-label={name} tone={isPractitioner ? 'info' : undefined}>
      {isPractitioner && <Pill tone="info" icon="stethoscope" label={t('clinic.careTeam.practitioner')} />}
      <View>
        <Text variant="heading" heading={2}>
          {name}
        </Text>
        <Text color="secondary">{role}</Text>
      </View>
      {!!(phone ?? email) && (
        <>
          <View style={styles.details}>
            {!!phone && <Text selectable>{phone}</Text>}
            {!!email && <Text selectable>{email}</Text>}
          </View>
          <ButtonRow>
            {!!phone && (
              <Button
                variant={isPractitioner ? 'primary' : 'secondary'}
                icon="phone-outline"
                label={t('clinic.careTeam.call')}
                spokenLabel={t('clinic.careTeam.callName', { name })}
                onPress={() => reach(openDialer, phone)}
              />
            )}
            {!!email && (
              <Button
                variant="secondary"
                icon="email-outline"
                label={t('clinic.careTeam.email')}
                spokenLabel={t('clinic.careTeam.emailName', { name })}
                onPress={() => reach(openMail, email)}
              />
            )}
          </ButtonRow>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ details: { gap: space.xs } });

export default MemberCard;
