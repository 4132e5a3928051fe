import { emailField, profileFields, timeZoneField } from '@protocol/core/records';
import { z } from 'zod';

export const newPatientSchema = z.object({
  email: emailField,
  displayName: profileFields.displayName.optional(),
  timezone: timeZoneField.optional(),
});
