import { profileFields } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeProfile } from '../../account/profile';
import { TextField, trySaving, useSaveAsTyped } from '../../components';
import { useUser } from '../../hooks/useUser';
import { replica, session } from '../../store';

const NameField = (): ReactElement => {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const [typed, setTyped] = useState<string>();
  const error = profileFields.displayName.safeParse(typed ?? displayName).error?.issues[0]?.message;

  const sound = error ? undefined : typed;
  const save = async (name: string): Promise<boolean> =>
    !!session.state.getState().account && trySaving(() => changeProfile(replica, { displayName: name.trim() }));
  useSaveAsTyped(sound, save);
  // Only now does the stored name replace what was typed, or a space would vanish between two words.
  const leave = async (): Promise<void> => {
    if (sound !== undefined && (await save(sound))) setTyped((now) => (now === sound ? undefined : now));
  };

  return (
    <TextField
      label={t('settings.name')}
      hint={t('settings.nameHint')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      value={typed ?? displayName}
      error={error}
      onChangeText={setTyped}
      onBlur={() => void leave()}
    />
  );
};

export default NameField;
