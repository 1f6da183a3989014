import manifest from '../../../package.json' with { type: 'json' };

const START_WORDS = manifest.scripts.start.split(' ');

/** The Node options of `npm start`, which bound the server's memory. */
export const START_FLAGS = START_WORDS.filter((word) => word.startsWith('--'));

/** The allocator settings of `npm start`, which have the same purpose. */
export const START_ENVIRONMENT: Record<string, string> = Object.fromEntries(
  START_WORDS.filter((word) => word.startsWith('MALLOC_')).map(
    (word) => word.split('=') as [name: string, value: string],
  ),
);
