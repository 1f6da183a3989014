import manifest from '../../../package.json' with { type: 'json' };

/** The Node options of `npm start`, which bound the server's memory. */
export const START_FLAGS = manifest.scripts.start
  .split(' ')
  .filter((word) => word.startsWith('--'));
