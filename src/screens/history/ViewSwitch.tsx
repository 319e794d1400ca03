import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TabButton} from '../../components/TabButton';
import {Words} from '../../components/Words';
import {metrics} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';

const VIEWS = ['Monthly', 'Yearly'] as const;

export type HistoryView = (typeof VIEWS)[number];

interface Props {
  view: HistoryView;
  onChange: (view: HistoryView) => void;
}

export function ViewSwitch({view, onChange}: Props): ReactElement {
  const colors = useColors();
  const chosen = {backgroundColor: colors.accent};
  return (
    <View
      role="tablist"
      style={[styles.track, {backgroundColor: colors.segmentTrack}]}>
      {VIEWS.map(each => (
        <TabButton
          key={each}
          label={each}
          isChosen={each === view}
          onPress={() => onChange(each)}
          style={styles.half}>
          {/* If Android flattened this while it is clear, it would lose its corners. */}
          <View
            collapsable={false}
            style={[styles.face, each === view && chosen]}>
            <Words weight="bold" color={each === view ? 'onAccent' : 'text'}>
              {each}
            </Words>
          </View>
        </TabButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: metrics.radius},
  half: {flex: 1, padding: 4},
  face: {alignItems: 'center', paddingVertical: 8, borderRadius: 8},
});
