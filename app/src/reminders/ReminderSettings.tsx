import type { ClockTime } from '@protocol/core/calendar';
import { SLOTS, type Profile, type Slot } from '@protocol/core/records';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeProfile } from '../account/profile';
import { Card, Section, SwitchRow, TimeField, trySaving } from '../components';
import { useUser } from '../hooks/useUser';
import { replica } from '../store';
import ReminderNotice from './ReminderNotice';
import { setRemindersOn } from './schedule';
import { useRemindersOn } from './reminderHooks';

const USUAL_TIMES: Record<Slot, ClockTime> = { morning: '08:00', midday: '12:30', evening: '19:00' };

const change = (changes: Partial<Profile>): unknown => trySaving(() => changeProfile(replica, changes));

const ReminderSettings = (): ReactElement => {
  const { t } = useTranslation();
  const user = useUser();
  const isOn = useRemindersOn();
  return (
    <Section title={t('reminders.settings.title')}>
      <SwitchRow
        label={t('reminders.settings.title')}
        detail={t('reminders.settings.hint')}
        value={isOn ?? true}
        disabled={isOn === undefined}
        onChange={(value) => trySaving(() => setRemindersOn(value))}
      />
      {isOn && <ReminderNotice />}
      <SwitchRow
        label={t('reminders.settings.followUp')}
        detail={t('reminders.settings.followUpHint')}
        value={!user.remindOnce}
        onChange={(value) => change({ remindOnce: !value })}
      />
      {SLOTS.map((slot) => {
        const field = `${slot}Reminder` as const;
        const time = user[field];
        return (
          <Fragment key={slot}>
            <SwitchRow
              label={t(`reminders.settings.routines.${slot}`)}
              detail={t('reminders.settings.routineHint')}
              value={!!time}
              onChange={(value) => change({ [field]: value ? USUAL_TIMES[slot] : null })}
            />
            {!!time && (
              <Card>
                <TimeField
                  savesOnLeaving
                  label={t(`reminders.settings.times.${slot}`)}
                  value={time}
                  onChange={(value) => change({ [field]: value })}
                />
              </Card>
            )}
          </Fragment>
        );
      })}
    </Section>
  );
};

export default ReminderSettings;
