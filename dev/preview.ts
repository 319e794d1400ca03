import type {Services} from '../src/services/Services';
import {createSqliteRepository} from '../src/storage/sqliteRepository';
import {createBrowserDatabase, type BrowserDatabase} from './browserDatabase';
import {CssGradient} from './CssGradient';
import {createMovableClock, type MovableClock} from './movableClock';
import {writeSampleData} from './sampleData';

/** What the panel beside the phone, and the browser tests, can do to the app. */
export interface PreviewControls {
  clock: MovableClock;
  database: BrowserDatabase;
  loadSampleData(): Promise<void>;
  reset(): Promise<void>;
}

declare global {
  interface Window {
    lullPreview?: PreviewControls;
  }
}

const flagStorage: Services['flagStorage'] = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export async function createPreview(): Promise<{
  services: Services;
  controls: PreviewControls;
}> {
  const clock = createMovableClock();
  const database = await createBrowserDatabase();
  const repository = createSqliteRepository(database.connect);

  return {
    services: {repository, clock, flagStorage, Gradient: CssGradient},
    controls: {
      clock,
      database,
      async loadSampleData() {
        await database.rebuild(fresh => writeSampleData(fresh, clock.now()));
        localStorage.removeItem('persist:flags');
        location.reload();
      },
      async reset() {
        await database.replaceFile(new Uint8Array());
        localStorage.clear();
        location.reload();
      },
    },
  };
}
