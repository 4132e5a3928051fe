import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useReminderProblem } from '../../reminders/reminderHooks';
import Prompt from './Prompt';

const ReminderPrompt = (): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const found = useReminderProblem();
  if (!found) return null;
  const { problem, repair } = found;
  return (
    <Prompt
      tone={problem === 'off' ? 'neutral' : 'fair'}
      icon="bell-off-outline"
      message={t(`reminders.${problem}.line`)}
    >
      <Button
        variant="link"
        label={t(`reminders.${problem}.shortAction`)}
        // A browser that blocks them cannot be asked again, and Settings says what to do.
        onPress={problem === 'blocked' ? (): void => navigation.navigate('Settings') : repair}
      />
    </Prompt>
  );
};

export default ReminderPrompt;
