import type {Plan} from '../pace/types';
import {useAppDispatch} from '../store/hooks';
import {prefillSetup} from '../store/settingsThunks';
import {useNavigate} from './routes';

/** Opens Setup with a suggestion filled in. The user still has to save it. */
export function useSuggestPlan(): (suggestion: Partial<Plan>) => void {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  return suggestion => {
    dispatch(prefillSetup(suggestion));
    navigate('Setup');
  };
}
