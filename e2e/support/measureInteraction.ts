import {setTimeout} from 'node:timers/promises';
import type {Locator, Page} from '@playwright/test';

const CPU_THROTTLING_RATE = 4;
const RESULT_TIMEOUT_MS = 30_000;
/** How long a finger rests on a control or a key. */
const PRESS_DURATION_MS = 80;

/** The interaction is complete once a displayed element matches the CSS `selector` and contains `text`. */
interface ExpectedResult {
  selector: string;
  text?: string;
}

interface InteractionOptions {
  /** The DOM event that starts the measurement. */
  eventType: 'click' | 'keydown';
  result: ExpectedResult;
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
 * Returns the milliseconds from the input event to the end of the first frame that shows the result.
 * Both times are taken in the page, so Playwright's own latency is excluded.
 */
async function measureInteraction(
  page: Page,
  {eventType, result, action}: InteractionOptions,
): Promise<number> {
  const measurement = await page.evaluateHandle(
    ({type, selector, text, timeoutMs}) => {
      const hasResult = () =>
        [...document.querySelectorAll(selector)].some(
          element =>
            element.textContent.includes(text) && element.checkVisibility({opacityProperty: true}),
        );
      if (hasResult()) {
        throw new Error(`"${selector}" with text "${text}" is displayed before the action`);
      }
      const durationMs = new Promise<number>((resolve, reject) => {
        const checkFrame = (startTime: number) => {
          if (hasResult()) {
            // This task runs after the frame's paint, and before the tasks that the app has queued.
            void scheduler.postTask(() => resolve(performance.now() - startTime), {
              priority: 'user-blocking',
            });
          } else if (performance.now() - startTime > timeoutMs) {
            reject(new Error(`No "${selector}" with text "${text}" within ${timeoutMs} ms`));
          } else {
            requestAnimationFrame(() => checkFrame(startTime));
          }
        };
        window.addEventListener(
          type,
          event => requestAnimationFrame(() => checkFrame(event.timeStamp)),
          {capture: true, once: true},
        );
      });
      return {durationMs};
    },
    {
      type: eventType,
      selector: result.selector,
      text: result.text ?? '',
      timeoutMs: RESULT_TIMEOUT_MS,
    },
  );
  // The wait starts first, since a later evaluation would run in the page during the measurement.
  const [measuredMs] = await Promise.all([
    measurement.evaluate(({durationMs}) => durationMs),
    action(),
  ]);
  return measuredMs;
}

/**
 * Measures from the release of `control`. `Locator.click` would send the move, the press and the
 * release with one timestamp, and run its own scripts in the page during the measurement.
 */
export async function measurePress(control: Locator, result: ExpectedResult): Promise<number> {
  const page = control.page();
  await control.hover();
  await waitUntilIdle(page);
  return measureInteraction(page, {
    eventType: 'click',
    result,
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
  return measureInteraction(page, {
    eventType: 'keydown',
    result,
    action: () => page.keyboard.type(character, {delay: PRESS_DURATION_MS}),
  });
}

/** Prints the median, 95th percentile and maximum of `durationsMs`. */
export function reportDurations(label: string, durationsMs: number[], targetMs: number): void {
  const sortedDurations = durationsMs.toSorted((left, right) => left - right);
  const formatPercentile = (fraction: number) =>
    `${sortedDurations[Math.ceil(fraction * sortedDurations.length) - 1].toFixed(0)} ms`;
  console.log(
    `${label}: median ${formatPercentile(0.5)}, p95 ${formatPercentile(0.95)}, max ${formatPercentile(1)} ` +
      `(${durationsMs.length} samples, target ${targetMs} ms)`,
  );
}
