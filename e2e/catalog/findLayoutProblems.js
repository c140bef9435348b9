/**
 * Runs in the page. Describes each control that has no role or a target under
 * `minTargetSize`, and each text or control that overflows horizontally.
 */
export function findLayoutProblems(minTargetSize) {
  const CONTROL_SELECTOR =
    "input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]";
  const TOLERANCE = 0.5;

  const selectExposed = (selector) =>
    [...document.querySelectorAll(`#root :is(${selector})`)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest("[inert], [aria-hidden=true]")
    );

  function isUndersized(element) {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < minTargetSize - TOLERANCE;
  }

  function isOutsideWindow(element) {
    const { left, right } = element.getBoundingClientRect();
    return left < 0 || right > innerWidth + TOLERANCE;
  }

  function isOutsideAncestor(element) {
    const { left, right, width } = element.getBoundingClientRect();
    for (
      let parent = element.parentElement;
      parent;
      parent = parent.parentElement
    ) {
      const bounds = parent.getBoundingClientRect();
      // Text for screen readers alone is clipped to one pixel.
      if (Math.min(width, bounds.width) <= 1) return false;
      if (left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE)
        return true;
    }
    return false;
  }

  function hasWiderContent(element) {
    const { overflowX } = getComputedStyle(element);
    const canOverflow = element.matches("[dir=auto]")
      ? overflowX === "visible"
      : overflowX === "auto";
    return canOverflow && element.scrollWidth > element.clientWidth + 1;
  }

  const elementsByProblem = {
    "no role": selectExposed(`[tabindex="0"]:not([role], ${CONTROL_SELECTOR})`),
    "undersized target": selectExposed(CONTROL_SELECTOR).filter(isUndersized),
    "outside its container":
      selectExposed("[dir=auto]").filter(isOutsideAncestor),
    "outside the window":
      selectExposed(CONTROL_SELECTOR).filter(isOutsideWindow),
    "content overflows": selectExposed("div, h1, h2").filter(hasWiderContent),
  };
  return Object.entries(elementsByProblem).flatMap(([problem, elements]) =>
    elements.map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `${problem}: "${(ariaLabel ?? textContent).slice(0, 60)}" (${offsetWidth}x${offsetHeight})`
    )
  );
}
