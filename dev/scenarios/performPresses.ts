import type { Scenario } from './scenario';

const POLL_INTERVAL_MS = 50;
const ELEMENT_TIMEOUT_MS = 20_000;

function findElement(label: string): HTMLElement | undefined {
  // The last match is the topmost, because sheets are appended to the document.
  return [...document.querySelectorAll<HTMLElement>('[aria-label], [dir]')].findLast(
    (element) => (element.ariaLabel ?? element.textContent) === label && element.checkVisibility(),
  );
}

async function waitForElement(label: string): Promise<HTMLElement> {
  for (let waitedMs = 0; waitedMs < ELEMENT_TIMEOUT_MS; waitedMs += POLL_INTERVAL_MS) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const element = findElement(label);
    if (element) return element;
  }
  throw new Error(`No element has the label "${label}" after ${ELEMENT_TIMEOUT_MS} ms`);
}

/** Carries out the scenario's presses and scroll in the browser preview. */
export async function performPresses({ presses = [], scrollTo }: Scenario): Promise<void> {
  for (const label of presses) (await waitForElement(label)).click();
  if (scrollTo) (await waitForElement(scrollTo)).scrollIntoView({ block: 'center' });
}
