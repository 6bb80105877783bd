// The worker's entry when the package runs from source: a thread does not inherit its parent's TypeScript loader.
import { register } from 'tsx/esm/api';

register();

export default (await import('./worker')).default;
