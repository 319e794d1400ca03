import {launchAndRecord} from './support/launch';

const SHOW_THE_TIME = ['GuidanceRing', 'SinceLastTile', 'YourDay'];
const STAND_STILL = ['RecordButtons', 'Row', 'History', 'Settings', 'TabBar'];

const elementsOf = app => app.screen.UNSAFE_root.findAll(() => true);

/** The names of the components that these elements lie within. */
function componentsAround(elements) {
  const names = new Set();
  for (const element of elements) {
    for (let above = element.parent; above; above = above.parent) {
      names.add(above.type?.name);
    }
  }
  return [...SHOW_THE_TIME, ...STAND_STILL].filter(name => names.has(name));
}

test("a minute's tick runs no SQL, and renders only what shows the time", async () => {
  const app = await launchAndRecord();
  for (const name of ['Today', 'History', 'Settings', 'Home']) {
    await app.tab(name);
  }
  await app.wait(30_000);
  expect(componentsAround(elementsOf(app))).toEqual([
    ...SHOW_THE_TIME,
    ...STAND_STILL,
  ]);

  // A render hands new props objects to the elements that it returns.
  const before = new Map(
    elementsOf(app).map(element => [element, element.props]),
  );
  app.phone.onStatement.mockClear();
  await app.wait(30_000);
  const renewed = elementsOf(app).filter(
    element => element.props !== before.get(element),
  );

  expect(app.labels('home-ring')).toEqual(['Next: 09:56, in 55 min']);
  expect(app.phone.onStatement).not.toHaveBeenCalled();
  expect(componentsAround(renewed)).toEqual(SHOW_THE_TIME);
});
