import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, type RefreshControlProps } from 'react-native';
import { useRuntime } from '../runtime/RuntimeContext';
import { ScreenFrame, useBottomInset, type ScreenFrameProps } from './ScreenFrame';
import { createStyles, useTheme } from './theme';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, SECTION_GAP } from './tokens';

/** A pull-to-refresh control that refetches the focused screen's queries. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const runtime = useRuntime();
  const { tones, colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshScreen(): Promise<void> {
    setIsRefreshing(true);
    const { refreshActiveQueries } = await import('../api/queryClient');
    await refreshActiveQueries(runtime);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshScreen()}
      tintColor={tones.accent.ink}
      colors={[tones.accent.ink]}
      progressBackgroundColor={colors.card}
    />
  );
}

/** A scrolling page whose children are sections. */
export function Screen({
  isRefreshable,
  children,
  ...frameProps
}: ScreenFrameProps & { isRefreshable?: boolean }): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl();
  const paddingBottom = useBottomInset() + 24;
  const paddingTop = frameProps.title === undefined ? PAGE_MARGIN : 8;
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={isRefreshable ? refreshControl : undefined}
        contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createStyles(() => ({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: PAGE_MARGIN,
    gap: SECTION_GAP,
  },
}));
