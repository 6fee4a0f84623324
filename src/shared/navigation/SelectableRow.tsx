import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { createStyles } from '../design-system/theme';
import { currentLinkStore } from './currentLink';
import type { DestinationLink } from './link';
import { useIsBesideDetail } from './listPane';

export function useIsOpenInDetail(rowLink: DestinationLink | undefined): boolean {
  const isBesideDetail = useIsBesideDetail();
  return useStore(
    currentLinkStore,
    ({ link }) =>
      isBesideDetail &&
      link !== null &&
      link.id === rowLink?.id &&
      shallow(link.params, rowLink.params),
  );
}

/** Tints a list's row while `link` is open in the detail pane. */
export function SelectableRow({
  link,
  children,
}: {
  link: DestinationLink;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return <View style={useIsOpenInDetail(link) && styles.selected}>{children}</View>;
}

const useStyles = createStyles(({ tones }) => ({
  selected: { backgroundColor: tones.accent.tint },
}));
