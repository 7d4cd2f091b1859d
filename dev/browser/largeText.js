// A browser has no setting for text size that React Native follows, so this stands in for a phone's.
import { Dimensions } from 'react-native';

const TEXTS = '[dir=auto], select';
const SCALED = `[data-scaled] {
  font-size: var(--size) !important; line-height: var(--line) !important }`;

/** The limit that a text's own props put on its growth. They reach no attribute in a browser. */
function limitOf(element) {
  const fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
  // Providers lie between the element and its Text.
  for (let owner = fiber?.return; owner && typeof owner.type !== 'string'; owner = owner.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

export function enlargeText(fontScale) {
  const measure = Dimensions.get;
  Dimensions.get = (what) => ({ ...measure(what), fontScale });
  document.head.append(Object.assign(document.createElement('style'), { textContent: SCALED }));

  function sizesOf(element) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, limitOf(element));
    const scaled = (length) => (length === 'normal' ? length : `${parseFloat(length) * scale}px`);
    return { element, size: scaled(fontSize), line: scaled(lineHeight) };
  }

  new MutationObserver(() => {
    const unscaled = document.querySelectorAll(`:is(${TEXTS}):not([data-scaled])`);
    for (const { element, size, line } of [...unscaled].map(sizesOf)) {
      element.style.setProperty('--size', size);
      element.style.setProperty('--line', line);
      element.dataset.scaled = '';
    }
  }).observe(document.body, { subtree: true, childList: true });
}
