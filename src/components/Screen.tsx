import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useToast} from '../contexts/ToastContext';
import {metrics} from '../theme/tokens';
import {useScreenSize} from '../theme/useScreenSize';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

interface Props extends Partial<ScreenHeaderProps> {
  /** Stays pinned in thumb reach. Toasts appear above it. */
  footer?: ReactNode;
  /** Names what is shown. When it changes, the content starts from its top. */
  page?: string | number;
  /** Keeps the end of the content in view as it grows, for an error there. */
  showEnd?: boolean;
}

/** The frame of every screen: safe areas, a header, scrolling and a footer. */
export function Screen({
  title,
  onBack,
  accessory,
  footer,
  page,
  showEnd = false,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const {margins} = useScreenSize();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingTop: margins.top,
    paddingBottom: hasTabBar ? 0 : margins.bottom,
  };

  const {setFloor} = useToast();
  const isFocused = useIsFocused();
  const [contentEnd, setContentEnd] = useState(0);
  useEffect(() => {
    if (isFocused && contentEnd > 0) {
      setFloor(contentEnd);
    }
  }, [isFocused, contentEnd, setFloor]);

  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({y: 0, animated: false});
  }, [page]);

  // A way back stays in view; a title alone scrolls away, to leave more room.
  const header = title !== undefined && (
    <ScreenHeader title={title} onBack={onBack} accessory={accessory} />
  );
  return (
    <View style={[styles.fill, padding]}>
      {onBack && <View style={styles.pinnedHeader}>{header}</View>}
      <ScrollView
        ref={scroller}
        tabIndex={0}
        style={styles.fill}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
        onContentSizeChange={() =>
          showEnd && scroller.current?.scrollToEnd({animated: false})
        }
        onLayout={({nativeEvent: {layout}}) =>
          setContentEnd(layout.y + layout.height)
        }>
        {!onBack && header}
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  pinnedHeader: {
    paddingHorizontal: metrics.gutter,
    paddingTop: 4,
    paddingBottom: 8,
  },
  content: {
    flexGrow: 1,
    gap: metrics.gap,
    paddingHorizontal: metrics.gutter,
    paddingTop: 4,
    paddingBottom: metrics.gap,
  },
  footer: {paddingHorizontal: metrics.gutter, paddingTop: 4},
});
