import { profileFields } from '@protocol/core/records';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeProfile } from '../../account/profile';
import { TextField, trySaving } from '../../components';
import { useUser } from '../../hooks/useUser';
import { replica, session } from '../../store';

/** Saved on leaving the field or the screen. */
const NameField = (): ReactElement => {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const [typed, setTyped] = useState<string>();
  const error = profileFields.displayName.safeParse(typed ?? displayName).error?.issues[0]?.message;

  const save = async (): Promise<void> => {
    if (typed === undefined || error || !session.state.getState().account) return;
    if (await trySaving(() => changeProfile(replica, { displayName: typed.trim() }))) {
      setTyped((now) => (now === typed ? undefined : now));
    }
  };
  // On a phone, Back takes the field away without a blur.
  const saveAtEnd = useEffectEvent(save);
  useEffect(() => () => void saveAtEnd(), []);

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
      onBlur={() => void save()}
    />
  );
};

export default NameField;
