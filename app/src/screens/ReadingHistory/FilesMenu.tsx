import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderLink, MenuRow, Sheet } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const LINKS = [
  { route: 'ImportReadings', name: 'import', icon: 'file-import-outline' },
  { route: 'ExportReadings', name: 'export', icon: 'file-export-outline' },
  { route: 'VisitSummary', name: 'summary', icon: 'file-document-outline' },
] as const;

const FilesMenu = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderLink icon="export-variant" label={t('readings.history.files')} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={t('readings.history.files')} onClose={() => setIsOpen(false)}>
        {LINKS.map(({ route, name, icon }) => (
          <MenuRow
            key={route}
            icon={icon}
            label={t(`readings.history.${name}`)}
            onPress={() => {
              setIsOpen(false);
              navigation.navigate(route);
            }}
          />
        ))}
      </Sheet>
    </>
  );
};

export default FilesMenu;
