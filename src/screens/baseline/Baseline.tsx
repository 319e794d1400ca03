import type {ReactElement} from 'react';
import {Pending} from '../../components/Pending';
import {Screen} from '../../components/Screen';
import {readBaseline} from '../../store/baselineReads';
import {useReading} from '../../store/useReading';
import type {StackProps} from '../routes';
import {BaselineActions} from './BaselineActions';
import {BaselineDays} from './BaselineDays';
import {BaselineIntro} from './BaselineIntro';
import {BaselineResult} from './BaselineResult';
import {BaselineRunning} from './BaselineRunning';
import {OtherResults} from './OtherResults';

export function Baseline({
  navigation,
  route,
}: StackProps<'Baseline'>): ReactElement {
  const {data, ...reading} = useReading(readBaseline, route.params?.sessionId);
  const shown = data?.shown;
  const Summary = shown?.isRunning ? BaselineRunning : BaselineResult;
  const show = (sessionId?: number): void => navigation.setParams({sessionId});

  return (
    <Screen
      title="Baseline"
      page={shown?.session.id}
      onBack={navigation.goBack}
      footer={data && <BaselineActions shown={data.shown} onStarted={show} />}>
      {!data && <Pending {...reading} />}
      {shown === null && <BaselineIntro />}
      {shown && (
        <>
          <Summary report={shown} />
          <BaselineDays report={shown} />
          <OtherResults
            results={data.others}
            shownId={shown.session.id}
            onOpen={show}
          />
        </>
      )}
    </Screen>
  );
}
