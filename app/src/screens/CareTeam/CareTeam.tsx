import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NothingPublished from '../../clinic/NothingPublished';
import { useTeamMembers } from '../../clinic/useClinicRecords';
import { Loading, Screen } from '../../components';
import MemberCard from './MemberCard';

const CareTeam = (): ReactElement => {
  const { t } = useTranslation();
  const members = useTeamMembers();
  return (
    <Screen title={t('clinic.careTeam.title')}>
      {!members && <Loading />}
      {members?.length === 0 && <NothingPublished icon="account-group-outline" message={t('clinic.careTeam.empty')} />}
      {members?.map((member) => (
        <MemberCard key={member.id} {...member} />
      ))}
    </Screen>
  );
};

export default CareTeam;
