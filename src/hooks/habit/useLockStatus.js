import { getLockStatus } from '../../utilities/habit/appLock';
import { useStoreState } from '../useStoreState';
import { useToday } from '../useToday';

export function useLockStatus() {
    const today = useToday();
    return useStoreState('appLock', (state) => getLockStatus(state, today));
}
