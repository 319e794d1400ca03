import {useFormik, type FormikErrors} from 'formik';
import {useRef} from 'react';
import {useSave} from '../../components/useSave';
import {useToast} from '../../contexts/ToastContext';
import {planOf} from '../../pace/plan';
import type {Plan} from '../../pace/types';
import {draftChanged} from '../../store/flagsSlice';
import {useAppDispatch, useAppSelector, useTimeFormat} from '../../store/hooks';
import {selectSetupValues} from '../../store/selectors';
import {savePlan} from '../../store/settingsThunks';
import {validatePlan} from './planSchema';

interface SetupForm {
  plan: Plan;
  errors: FormikErrors<Plan>;
  change(values: Partial<Plan>): void;
  submit(options: {withBaseline: boolean}): void;
}

export function useSetupForm(onSaved: () => void): SetupForm {
  const dispatch = useAppDispatch();
  const format = useTimeFormat();
  const save = useSave();
  const toast = useToast();
  const saveOptions = useRef({withBaseline: false});

  const form = useFormik<Plan>({
    initialValues: planOf(useAppSelector(selectSetupValues)),
    validateOnMount: true,
    validate: plan => validatePlan(plan, format),
    onSubmit: plan =>
      save(async () => {
        await dispatch(savePlan(plan, saveOptions.current));
        toast.hide();
        onSaved();
      }),
  });

  return {
    plan: form.values,
    errors: form.errors,
    change(values) {
      const plan = {...form.values, ...values};
      form.setValues(plan);
      dispatch(draftChanged(plan));
    },
    submit(options) {
      if (!form.isValid) {
        // On a small phone the reason may have scrolled out of view.
        toast.show('Not saved. Check the marked time first.');
      } else if (!form.isSubmitting) {
        saveOptions.current = options;
        form.submitForm();
      }
    },
  };
}
