import {useEffect, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {Words} from '../../components/Words';
import {draftChanged} from '../../store/flagsSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectCount, selectSavedSettings} from '../../store/selectors';
import type {StackProps} from '../routes';
import {BaseIntervalPreview} from './BaseIntervalPreview';
import {HoursFields} from './HoursFields';
import {TargetStepper} from './TargetStepper';
import {useSetupForm} from './useSetupForm';

export function Setup({
  navigation,
  route,
}: StackProps<'FirstSetup' | 'Setup'>): ReactElement {
  const dispatch = useAppDispatch();
  const saved = useAppSelector(selectSavedSettings);
  const count = useAppSelector(selectCount);
  const isFirst = route.name === 'FirstSetup';

  // After the first save, the navigator itself swaps this screen for the tabs.
  const {plan, errors, change, submit} = useSetupForm(() => {
    if (!isFirst && navigation.isFocused()) {
      navigation.popTo('Tabs', {screen: 'Home'});
    }
  });

  // The draft outlives a restart, but not a deliberate step back.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        dispatch(draftChanged(null));
      }),
    [navigation, dispatch],
  );

  return (
    <Screen
      title="Set your pace"
      showEnd={Boolean(errors.endMinute ?? errors.dayChangeMinute)}
      onBack={isFirst ? undefined : navigation.goBack}
      footer={
        <>
          <Button label="Save" onPress={() => submit({withBaseline: false})} />
          {!saved?.baselineActive && (
            <Button
              kind="plain"
              label="Start with Baseline Mode instead"
              onPress={() => submit({withBaseline: true})}
            />
          )}
        </>
      }>
      <Words size={14} color="muted">
        {isFirst
          ? 'Start with what you smoke now. You can lower it later.'
          : 'A change applies from today. Past days keep theirs.'}
        {count > plan.dailyTarget &&
          ` With ${count} recorded, today would count as over.`}
      </Words>
      <TargetStepper
        value={plan.dailyTarget}
        saved={saved?.dailyTarget}
        error={errors.dailyTarget}
        onChange={dailyTarget => change({dailyTarget})}
      />
      <HoursFields plan={plan} errors={errors} onChange={change} />
      <BaseIntervalPreview pace={plan} />
    </Screen>
  );
}
