import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { memo, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n/useTranslation';
import { Deferred } from '../runtime/Deferred';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton, type FloatingAction } from './FloatingButton';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Reserved } from './Reserved';
import { createStyleCache } from './styleCache';
import { Text } from './Text';
import { createStyles } from './theme';
import { ToastHost } from './ToastHost';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, PAGE_MARGIN } from './tokens';
import { useWindowLayout } from './useWindowLayout';
import { MAX_TWO_COLUMN_WIDTH } from './windowLayout';

const getPaddingStyle = createStyleCache();
const getInsetStyle = createStyleCache();

export interface ScreenFrameProps {
  /** Shows the back bar. A tab root omits it and renders a `TabHeader`. */
  title?: string;
  /** Icon buttons at the end of the back bar. */
  actions?: ReactNode;
  floatingAction?: FloatingAction;
  /** A second column that scrolls on its own. Pass it only if the window `hasTwoColumns`. */
  aside?: ReactNode;
  /** Stays below the content and its toasts, and must keep clear of the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Zero above the tab bar, which already covers the home indicator. */
function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const { hasSidebar } = useWindowLayout();
  return use(TabBarLayoutContext) === undefined || hasSidebar ? insets.bottom : 0;
}

/** The padding that keeps scrolling content clear of the frame's bars and floating button. */
export function useContentPadding({
  title,
  floatingAction,
}: Omit<ScreenFrameProps, 'children'>): ViewStyle {
  return getPaddingStyle({
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: title === undefined ? PAGE_MARGIN : 8,
    paddingBottom: useBottomInset() + 24 + (floatingAction ? FLOATING_BUTTON_CLEARANCE : 0),
  });
}

const BackButton = memo(function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      color="main"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
});

function BackBar({
  title,
  actions,
  isWide,
}: Pick<ScreenFrameProps, 'title' | 'actions'> & { isWide: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={4} style={[styles.backBar, isWide && styles.wide]}>
      <Reserved width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE}>
        <BackButton />
      </Reserved>
      <Text role="heading" variant="section" numberOfLines={1} style={styles.flexible}>
        {title}
      </Text>
      <Deferred>{actions}</Deferred>
    </Row>
  );
}

/** Safe areas, back bar, keyboard avoidance and toasts. */
export function ScreenFrame({
  title,
  actions,
  floatingAction,
  aside,
  footer,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const safeBottomInset = useBottomInset();
  const bottomInset = footer ? 0 : safeBottomInset;
  const asidePadding = useContentPadding({ title });
  const hasAside = Boolean(aside);
  return (
    // Android is edge-to-edge, so its window does not resize for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.page,
        getInsetStyle({ paddingTop: top, paddingLeft: left, paddingRight: right }),
      ]}
    >
      {title !== undefined && <BackBar title={title} actions={actions} isWide={hasAside} />}
      <View style={[styles.columns, hasAside && styles.wide]}>
        <View style={styles.flexible}>{children}</View>
        {hasAside && (
          <ScrollView style={styles.flexible} contentContainerStyle={asidePadding}>
            {aside}
          </ScrollView>
        )}
        <Deferred>
          {floatingAction && <FloatingButton {...floatingAction} bottomInset={bottomInset} />}
          <ToastHost bottomInset={bottomInset + (floatingAction ? FLOATING_BUTTON_CLEARANCE : 0)} />
        </Deferred>
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  flexible: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  wide: { width: '100%', maxWidth: MAX_TWO_COLUMN_WIDTH, alignSelf: 'center' },
  backBar: {
    minHeight: 56,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 6,
  },
}));
