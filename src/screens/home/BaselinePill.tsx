import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {Tappable} from '../../components/Tappable';
import {Words} from '../../components/Words';
import {metrics, softShadow} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';
import {useNavigate} from '../routes';

export function BaselinePill({isOn}: {isOn: boolean}): ReactElement {
  const navigate = useNavigate();
  const backgroundColor = useColors()[isOn ? 'accent' : 'card'];
  const ink = isOn ? 'onAccent' : 'accent';
  return (
    <Tappable
      label="Baseline"
      onPress={() => navigate('Baseline')}
      style={[styles.pill, {backgroundColor}]}>
      <Icon name="pulse" size={18} color={ink} />
      <Words size={14} weight="bold" color={ink}>
        Baseline
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: metrics.touch,
    paddingHorizontal: 12,
    borderRadius: metrics.pillRadius,
    boxShadow: softShadow,
  },
});
