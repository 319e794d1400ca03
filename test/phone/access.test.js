import {INSETS} from './native/system';
import {launch, launchAndRecord} from './support/launch';

/** The margins and padding that lie between an element and one edge of the window. */
function clearance(app, element, edge) {
  let total = 0;
  for (let view = element.parent; view; view = view.parent) {
    if (typeof view.type === 'string') {
      const style = app.native.StyleSheet.flatten(view.props.style) ?? {};
      total += (style[`padding${edge}`] ?? 0) + (style[`margin${edge}`] ?? 0);
    }
  }
  return total;
}

test('a toast is announced to screen readers once, with its action', async () => {
  const app = await launchAndRecord();
  await app.leave();
  await app.returnAt('09:00:02');
  expect(
    app.native.AccessibilityInfo.announceForAccessibility.mock.calls,
  ).toEqual([['Recorded at 09:00. Undo is available.']]);
});

test('content clears the status bar and the home bar, by one inset each', async () => {
  const app = await launch();
  const expectClear = (edge, role, name) => {
    const room = clearance(app, app.screen.getByRole(role, {name}), edge);
    const inset = INSETS[edge.toLowerCase()];
    expect(room).toBeGreaterThanOrEqual(inset);
    expect(room).toBeLessThan(2 * inset);
  };

  expectClear('Bottom', 'button', 'I am not');

  await app.tap('I am of legal smoking age');
  expectClear('Top', 'heading', 'Set your pace');
  expectClear('Bottom', 'button', 'Start with Baseline Mode instead');

  await app.tap('Save');
  expectClear('Top', 'heading', /Jan/);
  expectClear('Bottom', app.tabRole, 'Home');

  await app.tap('Record at another time');
  expectClear('Top', 'heading', 'When did you smoke it?');
  expectClear('Bottom', 'button', 'Cancel');
});
