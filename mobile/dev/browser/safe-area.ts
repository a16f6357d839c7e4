const SHORT_PHONE_MAX_HEIGHT = 700;

/**
 * Gives the page a phone's insets. react-native-safe-area-context reads them from the padding of
 * a hidden element styled with `env(safe-area-inset-*)`, which is zero in a desktop browser.
 */
export function simulateSafeArea(): void {
  const [top, bottom] = window.innerHeight > SHORT_PHONE_MAX_HEIGHT ? [47, 34] : [20, 0];
  const style = document.createElement('style');
  style.textContent = `[style*="safe-area-inset"] { padding: ${top}px 0 ${bottom}px !important; }`;
  document.head.append(style);
}
