// Starts the worker from source, as under the test runners. The build puts the bundled `worker-tasks.ts` in its place.
import { register } from 'tsx/esm/api';

register();
export default (await import('./worker-tasks.ts')).default;
