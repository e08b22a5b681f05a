/** Runs in the page before React loads. It counts component renders by name, as React's DevTools do. */
function installRenderCounter() {
  const PERFORMED_WORK_FLAG = 1;
  window.renderCounts = {};

  function countRenders(fiber) {
    const name = typeof fiber.type === 'function' ? fiber.type.name : fiber.type?.render?.name;
    if (name && fiber.flags & PERFORMED_WORK_FLAG)
      window.renderCounts[name] = (window.renderCounts[name] ?? 0) + 1;
    // React reuses the children of a subtree that it skipped, with their old flags.
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) countRenders(child);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => countRenders(root.current),
    onCommitFiberUnmount: () => undefined,
  };
}

export async function addRenderCounter(page) {
  await page.addInitScript(installRenderCounter);
}

/** Returns how often each component rendered during action. */
export async function countRenders(page, action) {
  await page.evaluate(() => (window.renderCounts = {}));
  await action();
  return page.evaluate(() => window.renderCounts);
}
