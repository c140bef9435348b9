function installRenderCounter() {
  const countedProps = new WeakSet();
  globalThis.rowRenderCount = 0;

  // A memoized row that skips a render keeps its props object.
  function countRows(firstFiber) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const props = fiber.memoizedProps;
      if (!props?.onQuotePress) {
        countRows(fiber.child);
      } else if (!countedProps.has(props)) {
        countedProps.add(props);
        globalThis.rowRenderCount += 1;
      }
    }
  }

  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => countRows(root.current),
  };
}

/** A `beforeLoad` option of openApp() that counts the renders of chat rows. */
export function recordRowRenders(page) {
  return page.addInitScript(installRenderCounter);
}

/** Resolves to the number of chat rows that render with new props during `action`. */
export async function countRowRenders(page, action) {
  const readCount = () => page.evaluate(() => globalThis.rowRenderCount);
  const initialCount = await readCount();
  await action();
  return (await readCount()) - initialCount;
}
