// Preloaded by workers that run from source: on Node 20, `--import tsx` skips worker threads.
import { register } from 'tsx/esm/api';

register();
