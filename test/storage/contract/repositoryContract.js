import {createFault} from '../support/fault';
import {countsContract} from './counts';
import {plansContract} from './plans';
import {recordsContract} from './records';
import {transactionsContract} from './transactions';

/**
 * What every Repository must do. `create(step)` makes an empty one, not yet
 * open, which calls `step` wherever its storage could fail.
 */
export function repositoryContract(create) {
  async function open(fault = createFault()) {
    const repository = await create(fault.step);
    await repository.open();
    return repository;
  }

  test('refuses calls until it is open', async () => {
    const repository = await create(createFault().step);
    await expect(repository.getSettings()).rejects.toMatchObject({
      name: 'SaveError',
    });
  });

  describe('records', () => recordsContract(open));
  describe('counts', () => countsContract(open));
  describe('settings, DayTargets and Baselines', () => plansContract(open));
  describe('transactions', () => transactionsContract(open));
}
