import type { Services } from '../services';
import { addSamplePatient } from './samplePatient';

export { SAMPLE_EMAIL } from './samplePatient';

export const addSampleData = async (services: Services, timezone: string): Promise<void> => {
  await addSamplePatient(services, timezone);
};
