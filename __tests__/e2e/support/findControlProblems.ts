/** Runs in the page, so it must not reference anything outside its own body. */
export function findControlProblems(screen: Element): string[] {
  const MIN_TOUCH_SIZE = 48;
  const STATE_ATTRIBUTES: Record<string, string> = {
    checkbox: "aria-checked",
    radio: "aria-checked",
    switch: "aria-checked",
    tab: "aria-selected",
  };

  // react-native-web makes every pressable view focusable.
  const controls = [...screen.querySelectorAll("[tabindex='0']")].filter(
    (element) => element.checkVisibility(),
  );
  return controls.flatMap((control) => {
    const name = control.getAttribute("aria-label");
    const role = control.getAttribute("role");
    const stateAttribute = STATE_ATTRIBUTES[role ?? ""];
    const { width, height } = control.getBoundingClientRect();
    const failedChecks = [
      !name && "has no name",
      !role && "has no role",
      stateAttribute && !control.hasAttribute(stateAttribute) && "has no state",
      Math.round(Math.min(width, height)) < MIN_TOUCH_SIZE &&
        `measures ${width} × ${height}`,
    ];
    return failedChecks
      .filter(Boolean)
      .map((failure) => `Control "${name ?? control.textContent}" ${failure}`);
  });
}
