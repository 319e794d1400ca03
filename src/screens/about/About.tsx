import type {ReactElement} from 'react';
import {HeroCard} from '../../components/HeroCard';
import {Screen} from '../../components/Screen';
import {useAppSelector, useTimeFormat} from '../../store/hooks';
import {selectPacedDay} from '../../store/selectors';
import type {StackProps} from '../routes';
import {TopicCard} from './TopicCard';
import {topicsFor} from './topics';

export function About({navigation}: StackProps<'About'>): ReactElement {
  const topics = topicsFor(useAppSelector(selectPacedDay), useTimeFormat());
  return (
    <Screen title="About pacing" onBack={navigation.goBack}>
      <HeroCard
        caption="Your Daily Target"
        headline="A ceiling, not a quota"
        detail="First stay within your count. Then lower it gradually, at your own pace."
      />
      {topics.map(topic => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </Screen>
  );
}
