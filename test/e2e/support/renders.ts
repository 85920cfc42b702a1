/**
 * Counts component renders inside the element with this test id, through the hook that React offers its developer
 * tools. It restarts the app, and gives a function that resolves to the count since it was last called.
 */
export async function countRenders(page, testId) {
  await page.addInitScript((testID) => {
    const PERFORMED_WORK = 1;
    window.renders = 0;
    function walk(fiber, inside) {
      if (inside && fiber.flags & PERFORMED_WORK) window.renders++;
      if (fiber.child === fiber.alternate?.child) return;
      for (let child = fiber.child; child; child = child.sibling)
        walk(child, inside || fiber.memoizedProps?.testID === testID);
    }
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_, root) => walk(root.current, false),
    };
  }, testId);
  await page.reload();
  return () => page.evaluate(() => [window.renders, (window.renders = 0)][0]);
}
