/**
 * Runs in the page. Scales text as the phone's text size setting does, and returns a function that
 * restores it. The browser has no such setting, and react-native-web drops `allowFontScaling` and
 * `maxFontSizeMultiplier`, so their values are read from the React elements.
 */
export function applyFontScale(fontScale) {
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const targets = [
    ...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea'),
  ].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const inlineStyle = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
    return { element, fontSize, lineHeight, inlineStyle };
  });
  for (const { element, fontSize, lineHeight } of targets) {
    const scale = getScale(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
  return () => {
    for (const { element, inlineStyle } of targets) Object.assign(element.style, inlineStyle);
  };
}
