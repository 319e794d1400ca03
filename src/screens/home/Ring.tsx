import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {clamp} from '../../pace/numbers';
import {useScreenSize} from '../../theme/useScreenSize';
import {RingTrack} from './RingTrack';

interface Props {
  /** From 0 to 1. */
  filled: number;
  /** What a screen reader says for the ring and all that is in it. */
  label: string;
  compact?: boolean;
}

const SIZES = {tall: 216, usual: 190, compact: 148};
const MARGIN = 14;

/** The ring grows around large text as far as it can, and then shrinks the text. */
export function Ring({
  filled,
  label,
  compact = false,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const [needed, setNeeded] = useState(0);
  const {contentWidth, isTall} = useScreenSize();
  const full = isTall ? SIZES.tall : SIZES.usual;
  const size = clamp(needed, compact ? SIZES.compact : full, contentWidth);
  const transform = [{scale: size / Math.max(size, needed)}];

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      testID="home-ring"
      style={[styles.ring, {width: size, height: size}]}>
      <RingTrack size={size} filled={filled} />
      <View style={[styles.stage, {transform}]}>
        <View
          style={styles.face}
          onLayout={({nativeEvent: {layout}}) =>
            setNeeded(Math.hypot(layout.width, layout.height) + MARGIN)
          }>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  // Wider than any face, so that the text is measured before it could wrap.
  stage: {position: 'absolute', width: 600, alignItems: 'center'},
  face: {alignItems: 'center'},
});
