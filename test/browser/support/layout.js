// These run in the page.

/** What a phone's text size setting does: text grows, icons (sized inline) do not. */
export function doubleTextSize() {
  const insertRule = CSSStyleSheet.prototype.insertRule;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const doubled = rule.replace(
      /(font-size|line-height):([\d.]+)px/g,
      (_, property, size) => `${property}:${2 * size}px`,
    );
    return insertRule.call(this, doubled, index);
  };
}

/** Controls too small for a thumb, and text that runs out of its box or off the screen. */
export function findLayoutFaults() {
  const isShown = element =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true]');
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(isShown);
  const nameOf = element =>
    (element.ariaLabel ?? element.textContent).slice(0, 40);
  const scrollsSideways = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrollsSideways(element.parentElement));

  const small = shown(
    'button, input, textarea, [role=radio], [role=checkbox], [role=tab], [role=slider]',
  ).filter(control => {
    const isHeatCell = control.closest('[aria-label="The last twelve weeks"]');
    return (
      !isHeatCell && Math.min(control.offsetWidth, control.offsetHeight) < 44
    );
  });

  const spilling = shown('[dir=auto]:not(input, textarea)').filter(text => {
    const [box, parent] = [
      text.getBoundingClientRect(),
      text.parentElement.getBoundingClientRect(),
    ];
    const leavesParent =
      box.right > parent.right + 1 ||
      box.left < parent.left - 1 ||
      box.bottom > parent.bottom + 1;
    return leavesParent || (box.right > innerWidth && !scrollsSideways(text));
  });

  return [
    ...small.map(control => `too small: ${nameOf(control)}`),
    ...spilling.map(text => `spills: ${nameOf(text)}`),
  ];
}
