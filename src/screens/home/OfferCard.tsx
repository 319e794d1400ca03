import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardTitle} from '../../components/CardTitle';
import {Spread} from '../../components/Spread';
import {Words} from '../../components/Words';
import type {Offer} from '../../pace/offer';
import type {Pace} from '../../pace/types';
import {offerPutOff} from '../../store/flagsSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectDate} from '../../store/selectors';
import {wordOffer} from '../../text/offers';
import {useNavigate} from '../routes';
import {useSuggestPlan} from '../useSuggestPlan';
import {WeekCounts} from './WeekCounts';

interface Props {
  offer: Offer;
  pace: Pace;
}

export function OfferCard({offer, pace}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const suggestPlan = useSuggestPlan();
  const today = useAppSelector(selectDate);
  const {title, line, accept} = wordOffer(offer, pace);
  const dailyTarget = offer.target;

  return (
    <Card testID="home-offer" style={styles.card}>
      <Spread>
        <CardTitle>{title}</CardTitle>
        <WeekCounts week={offer.week} />
      </Spread>
      <Words size={14} color="muted">
        {line}
      </Words>
      <View style={styles.choices}>
        {dailyTarget !== null && (
          <Button
            kind="tinted"
            label={accept}
            onPress={() => suggestPlan({dailyTarget})}
          />
        )}
        {offer.kind === 'easeOff' && (
          <Button
            kind="tinted"
            label="Try a Baseline"
            onPress={() => navigate('Baseline', {sessionId: 'new'})}
          />
        )}
        <Button
          kind="plain"
          label="Not now"
          onPress={() => dispatch(offerPutOff(today))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6},
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
});
