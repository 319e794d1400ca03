/** A driver that shows each statement to `before`, which can throw to fail it. */
export function intercepted(driver, before) {
  return {
    async execute(sql, params) {
      await before?.(sql, params);
      return driver.execute(sql, params);
    },
  };
}
