import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useIsWideScreen } from './useIsWideScreen';

export interface Selection {
  /** The item in the detail pane. Always undefined on a phone. */
  selectedId: string | undefined;
  /** Fills the detail pane on a wide screen, and pushes the item's route on a phone. */
  selectItem: (id: string) => void;
}

/** Keeps a `SplitView`'s selection in the URL, so that it survives a reload. */
export function useSelection(getDetailHref: (id: string) => Href): Selection {
  const isWideScreen = useIsWideScreen();
  const { selected } = useLocalSearchParams<{ selected?: string }>();
  return {
    selectedId: isWideScreen ? selected : undefined,
    selectItem: (id) =>
      isWideScreen ? router.setParams({ selected: id }) : router.push(getDetailHref(id)),
  };
}
