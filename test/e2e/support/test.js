import {test as base, expect} from '@playwright/test';
import {Lull} from './Lull';

/** Hands each test a Lull, and fails it on any console error or warning. */
export const test = base.extend({
  async lull({page}, run) {
    const complaints = [];
    page.on('pageerror', error => complaints.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        complaints.push(message.text());
      }
    });
    await run(new Lull(page));
    expect(complaints).toEqual([]);
  },
});

export {expect};
