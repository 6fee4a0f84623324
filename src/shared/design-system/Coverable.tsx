import { createContext, use, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { create } from 'zustand';
import { setMembership } from '../collections';
import { createStyles } from './theme';

/** What to show instead of the app's content, e.g. the lock screen. Null shows the content. */
export const CoverContext = createContext<ReactNode>(null);

/** In mount order. A modal has its own window, above those mounted before it. */
const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

function setHostMounted(id: string, isMounted: boolean): void {
  useHostStore.setState(({ hostIds }) => ({ hostIds: setMembership(hostIds, id, isMounted) }));
}

/**
 * Hides `children` while there is a cover, without unmounting them, so that typed input and the
 * navigation state survive. Wrap the app and the content of every `Modal` in it.
 */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const cover = use(CoverContext);
  const id = useId();
  const isCovered = cover !== null;
  const showsCover = useHostStore(({ hostIds }) => isCovered && hostIds.at(-1) === id);

  useLayoutEffect(() => {
    setHostMounted(id, true);
    return () => setHostMounted(id, false);
  }, [id]);

  return (
    <View style={styles.fill}>
      {isCovered && <View style={styles.cover}>{showsCover && cover}</View>}
      <View
        collapsable={false}
        aria-hidden={isCovered}
        // A link can open a screen whose field takes the focus.
        onFocus={isCovered ? () => Keyboard.dismiss() : undefined}
        style={[styles.fill, isCovered && styles.hidden]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  cover: { position: 'absolute', inset: 0, zIndex: 1, backgroundColor: colors.page },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
