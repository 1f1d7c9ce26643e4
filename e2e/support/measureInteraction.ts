import {setTimeout} from 'node:timers/promises';
import type {Locator, Page} from '@playwright/test';

const CPU_THROTTLING_RATE = 4;
const RESULT_TIMEOUT_MS = 30_000;
/** How long a finger rests on a control or a key. */
const PRESS_DURATION_MS = 80;

/** A result is shown once a displayed element matches the CSS `selector` and contains `text`. */
interface ExpectedResult {
  selector: string;
  text?: string;
}

interface InteractionOptions {
  /** The DOM event that starts the measurement. */
  eventType: 'click' | 'keydown';
  /** In the order in which they appear. */
  results: ExpectedResult[];
  action(): Promise<unknown>;
}

/** Returns a function that ends the throttling. */
export async function throttleCpu(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', {rate: CPU_THROTTLING_RATE});
  return () => session.send('Emulation.setCPUThrottlingRate', {rate: 1});
}

function waitUntilIdle(page: Page) {
  return page.evaluate(() => new Promise(resolve => requestIdleCallback(resolve)));
}

/**
 * Returns, for each result, the milliseconds from the input event to the end of the first frame that
 * shows it. All times are taken in the page, so Playwright's own latency is excluded.
 */
async function measureInteraction(
  page: Page,
  {eventType, results, action}: InteractionOptions,
): Promise<number[]> {
  const measurement = await page.evaluateHandle(
    ({type, expectedResults, timeoutMs}) => {
      const isShown = ({selector, text = ''}: ExpectedResult) =>
        [...document.querySelectorAll(selector)].some(
          element =>
            element.textContent.includes(text) && element.checkVisibility({opacityProperty: true}),
        );
      const shownResult = expectedResults.find(isShown);
      if (shownResult) {
        throw new Error(`${JSON.stringify(shownResult)} is displayed before the action`);
      }

      // Checking in every frame would slow down a deferred render by about a third.
      const waitForMutation = () =>
        new Promise<void>(resolve =>
          new MutationObserver((_records, observer) => {
            observer.disconnect();
            resolve();
          }).observe(document, {
            subtree: true,
            childList: true,
            attributes: true,
            characterData: true,
          }),
        );

      async function measureFrom(startTime: number) {
        const durationsMs: number[] = [];
        for (const result of expectedResults) {
          await new Promise(requestAnimationFrame);
          while (!isShown(result)) {
            await waitForMutation();
            await new Promise(requestAnimationFrame);
          }
          // This task runs after the frame's paint, and before the tasks that the app has queued.
          const endTime = await scheduler.postTask(() => performance.now(), {
            priority: 'user-blocking',
          });
          durationsMs.push(endTime - startTime);
        }
        return durationsMs;
      }

      const durationsMs = new Promise<number[]>((resolve, reject) => {
        window.addEventListener(type, event => measureFrom(event.timeStamp).then(resolve), {
          capture: true,
          once: true,
        });
        const message = `No ${JSON.stringify(expectedResults)} within ${timeoutMs} ms`;
        window.setTimeout(() => reject(new Error(message)), timeoutMs);
      });
      return {durationsMs};
    },
    {type: eventType, expectedResults: results, timeoutMs: RESULT_TIMEOUT_MS},
  );
  // The wait starts first, since a later evaluation would run in the page during the measurement.
  const [measuredDurationsMs] = await Promise.all([
    measurement.evaluate(({durationsMs}) => durationsMs),
    action(),
  ]);
  return measuredDurationsMs;
}

/**
 * Measures from the release of `control`. `Locator.click` would send the move, the press and the
 * release with one timestamp, and run its own scripts in the page during the measurement.
 */
export async function measurePress(
  control: Locator,
  ...results: ExpectedResult[]
): Promise<number[]> {
  const page = control.page();
  await control.hover();
  await waitUntilIdle(page);
  return measureInteraction(page, {
    eventType: 'click',
    results,
    async action() {
      await page.mouse.down();
      await setTimeout(PRESS_DURATION_MS);
      await page.mouse.up();
    },
  });
}

export async function measureKeystroke(
  page: Page,
  character: string,
  result: ExpectedResult,
): Promise<number> {
  await waitUntilIdle(page);
  const [durationMs] = await measureInteraction(page, {
    eventType: 'keydown',
    results: [result],
    action: () => page.keyboard.type(character, {delay: PRESS_DURATION_MS}),
  });
  return durationMs;
}

/** Prints the median, 95th percentile and maximum of `durationsMs`. */
export function reportDurations(label: string, durationsMs: number[], targetMs?: number): void {
  const sortedDurations = durationsMs.toSorted((left, right) => left - right);
  const formatPercentile = (fraction: number) =>
    `${sortedDurations[Math.ceil(fraction * sortedDurations.length) - 1].toFixed(0)} ms`;
  console.log(
    `${label}: median ${formatPercentile(0.5)}, p95 ${formatPercentile(0.95)}, max ${formatPercentile(1)} ` +
      `(${durationsMs.length} samples${targetMs ? `, target ${targetMs} ms` : ''})`,
  );
}
