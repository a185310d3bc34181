// Starts the worker from source, as under the test runners. The build puts the bundled `run-task.ts` in its place.
import { register } from 'tsx/esm/api';

register();
export default (await import('./run-task.ts')).default;
