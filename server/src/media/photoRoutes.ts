import { attachmentId } from '@protocol/core/media';
import { idField, LIMITS } from '@protocol/core/records';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { attach, detach, requireRecord } from './attachments';
import { checkSize, declaredBytes, FileStore } from './fileStore';
import { checkQuota } from './quota';

const params = z.object({ id: idField });

export const photoRoutes: Routes = (api, { settings }) => {
  api.put(
    '/media/meals/:id/photo',
    { schema: { summary: "Add or replace a meal's photo. The body is a JPEG, PNG or WebP file", params } },
    async ({ patient, params: { id }, raw }) => {
      await requireRecord(patient.records, 'meals', id);
      const files = new FileStore(settings, patient.id);
      checkSize('photo', declaredBytes(raw));
      await checkQuota(patient.records, files, attachmentId('meals', id), declaredBytes(raw) || LIMITS.photoBytes);
      const file = await files.save('photo', raw);
      await attach(patient.records, files, { collection: 'meals', id }, file);
      return file;
    },
  );
  api.delete(
    '/media/meals/:id/photo',
    { schema: { summary: "Remove a meal's photo", params } },
    async ({ patient, params: { id } }, reply) => {
      await detach(patient.records, new FileStore(settings, patient.id), attachmentId('meals', id));
      return reply.code(204).send();
    },
  );
};
