import type { Services } from '../services';
import { addSampleLibrary, addSampleResults } from './sampleClinic';
import { addSamplePatient } from './samplePatient';

export { SAMPLE_EMAIL } from './samplePatient';

export const addSampleData = async (services: Services, timezone: string): Promise<void> => {
  await addSampleResults(services, await addSamplePatient(services, timezone));
  await addSampleLibrary(services);
};
