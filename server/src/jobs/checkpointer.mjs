// As worker.mjs, for checkpointer.ts.
import { register } from 'tsx/esm/api';

register();
export default (await import('./checkpointer.ts')).default;
