import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, showBanner } from '../components';
import { openDialer, openMail, openWebAddress } from '../device/contact';
import { findLinks } from './findLinks';

const OPENERS = { web: openWebAddress, mail: openMail, phone: openDialer };
const ICONS = { web: 'open-in-new', mail: 'email-outline', phone: 'phone-outline' } as const;

/** A row for each address or phone number in a text. A link inside a line is too small for an unsteady hand. */
const LinkButtons = ({ text }: { text: string }): ReactElement[] => {
  const { t } = useTranslation();
  return useMemo(() => findLinks(text), [text]).map(({ kind, text: shown, target }) => (
    <MenuRow
      key={target}
      icon={ICONS[kind]}
      label={t(`learn.links.${kind}`, { text: shown })}
      onPress={() =>
        OPENERS[kind](target).catch(() => showBanner({ message: t('clinic.careTeam.noApp', { to: shown }) }))
      }
    />
  ));
};

export default LinkButtons;
