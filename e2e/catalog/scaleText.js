/**
 * Runs in the page. Simulates a phone's text size setting, which
 * react-native-web ignores. useWindowDimensions() still reports a scale of 1.
 */
export function scaleText(fontScale) {
  const scaledElements = new WeakSet();

  // The scaling props reach no DOM attribute, so they are read from the fiber.
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) =>
      key.startsWith("__reactFiber")
    );
    let fiber = element[fiberKey].return;
    for (; typeof fiber.type !== "string"; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier)
        return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function scaleNewElements() {
    for (const element of document.querySelectorAll(
      "#root :is([dir=auto], span)"
    )) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = getScale(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }

  new MutationObserver(scaleNewElements).observe(document, {
    childList: true,
    subtree: true,
  });
}
