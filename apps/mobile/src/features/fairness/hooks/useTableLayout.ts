import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import type { FairnessTeam } from '../fairness-rows';

export const TEAM_COLUMN_WIDTH = 34;
/** What the gutters, the name and, at a desk, the load need of the table's width. */
const RESERVED_WIDTHS = { phone: 140, desk: 480 };

export const TABLE_VIEWS = ['load', 'teams'] as const;
type TableView = (typeof TABLE_VIEWS)[number];

export interface TableLayout {
  /** A phone shows one view at a time, and a desk both. */
  view: TableView;
  showsLoad: boolean;
  /** The heat map's columns: one page of the teams, or none. */
  visibleTeams: FairnessTeam[];
  firstTeamIndex: number;
  setView: (view: TableView) => void;
  stepTeams: (direction: -1 | 1) => void;
  measureTable: (event: LayoutChangeEvent) => void;
}

/** Pages the teams instead of scrolling sideways, which keeps each referee's name in view. */
export function useTableLayout(teams: FairnessTeam[]): TableLayout {
  const isWideScreen = useIsWideScreen();
  const [tableWidth, setTableWidth] = useState(useWindowDimensions().width);
  const [view, setView] = useState<TableView>('load');
  const [chosenPageIndex, setPageIndex] = useState(0);
  const freeWidth = tableWidth - RESERVED_WIDTHS[isWideScreen ? 'desk' : 'phone'];
  const pageSize = Math.max(Math.floor(freeWidth / TEAM_COLUMN_WIDTH), 1);
  const pageIndex = Math.min(chosenPageIndex, Math.ceil(teams.length / pageSize) - 1);
  const firstTeamIndex = pageIndex * pageSize;
  const showsTeams = isWideScreen || view === 'teams';
  return {
    view,
    showsLoad: isWideScreen || view === 'load',
    visibleTeams: showsTeams ? teams.slice(firstTeamIndex, firstTeamIndex + pageSize) : [],
    firstTeamIndex,
    setView,
    stepTeams: (direction) => setPageIndex(pageIndex + direction),
    measureTable: ({ nativeEvent }) => setTableWidth(nativeEvent.layout.width),
  };
}
