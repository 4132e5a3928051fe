// Lets the source tree start its workers. In dist/, the file of this name is the built worker.ts.
import { register } from 'tsx/esm/api';

register();
export default (await import('./worker.ts')).default;
