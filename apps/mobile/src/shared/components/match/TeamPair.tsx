import type { MatchView } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Box } from '../ui/Box';
import { InitialsDisc } from '../ui/InitialsDisc';
import { Text } from '../ui/Text';

/** The mean width of a letter of a team's name. */
const CHARACTER_WIDTH = 10;
/** The gutters, the card's padding and the gap between the names. */
const HORIZONTAL_SPACING = 86;
const MAX_COLUMN_WIDTH = 216;
/** In narrower columns, the kick-off does not fit between two centred discs. */
const MIN_CENTERED_COLUMN_WIDTH = 144;

const LAYOUT_CLASSES = {
  centered: {
    discs: 'w-1/2 self-center',
    // Half a disc and a quarter of the gap, which centres each disc on its name.
    discRow: '-mx-[26px]',
    names: 'flex-row gap-4',
    homeName: 'flex-1 text-center',
    awayName: 'flex-1 text-center',
  },
  justified: {
    discs: '',
    discRow: 'gap-2',
    names: 'flex-row gap-4',
    homeName: 'flex-1',
    awayName: 'flex-1 text-right',
  },
  stacked: { discs: '', discRow: 'gap-2', names: 'gap-2', homeName: '', awayName: 'text-right' },
};

function useLayoutName({ homeTeam, awayTeam }: MatchView): keyof typeof LAYOUT_CLASSES {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = Math.min((width - HORIZONTAL_SPACING) / 2, MAX_COLUMN_WIDTH) / fontScale;
  const words = `${homeTeam.name} ${awayTeam.name}`.split(/[\s-]/);
  if (words.some((word) => word.length * CHARACTER_WIDTH > columnWidth)) return 'stacked';
  return columnWidth < MIN_CENTERED_COLUMN_WIDTH ? 'justified' : 'centered';
}

/**
 * The teams' discs on either side of `children`. Each name has half the width beneath them or,
 * if that would split a word, a line of its own.
 */
export function TeamPair({
  match,
  children,
}: {
  match: MatchView;
  children: ReactNode;
}): ReactNode {
  const { homeTeam, awayTeam } = match;
  const classes = LAYOUT_CLASSES[useLayoutName(match)];
  return (
    <Box className="w-full max-w-md gap-2 self-center">
      <Box className={classes.discs}>
        <Box className={`flex-row items-center ${classes.discRow}`}>
          <InitialsDisc name={homeTeam.name} tone="lime" />
          <Box className="flex-1 items-center">{children}</Box>
          <InitialsDisc name={awayTeam.name} tone="cyan" />
        </Box>
      </Box>
      <Box className={classes.names}>
        <Text weight="extrabold" className={classes.homeName}>
          {homeTeam.name}
        </Text>
        <Text weight="extrabold" className={classes.awayName}>
          {awayTeam.name}
        </Text>
      </Box>
    </Box>
  );
}
