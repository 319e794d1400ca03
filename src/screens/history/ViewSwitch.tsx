import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Tappable} from '../../components/Tappable';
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
      style={[styles.track, {backgroundColor: colors.switchTrack}]}>
      {VIEWS.map(each => (
        <Tappable
          key={each}
          role="tab"
          label={each}
          aria-selected={each === view}
          onPress={() => onChange(each)}
          style={styles.half}>
          <View style={[styles.face, each === view && chosen]}>
            <Words weight="bold" color={each === view ? 'onAccent' : 'text'}>
              {each}
            </Words>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: metrics.radius},
  half: {flex: 1, padding: 4},
  face: {alignItems: 'center', paddingVertical: 8, borderRadius: 8},
});
