/** Runs in the page. Lists the texts on screen that are cut off, or that run past its sides and can't be scrolled to. */
export function clippedText(): string[] {
  function scrollsSideways(element: Element | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement))
    );
  }

  // A screen that lies under the open one is hidden whole, heading and all.
  return [...document.querySelectorAll('div[dir="auto"]:not([aria-hidden="true"]:has([role="heading"]) *)')]
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const outside = (left < 0 || right > innerWidth) && !scrollsSideways(text);
      return (
        outside || text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight * 1.2 + 2
      );
    })
    .map((text) => text.textContent ?? '');
}
