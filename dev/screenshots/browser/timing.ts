import { STALLED_STATUS } from './sceneHost';

const MIN_DISABLED_DELAY_MS = 4000;
const STABLE_FRAME_COUNT = 5;
const MAX_FRAME_COUNT = 300;

/** Keeps toasts on screen and stalled requests loading for as long as their captures take. */
export function disableLongTimers(): void {
  window.setTimeout = new Proxy(window.setTimeout, {
    apply: (setTimer, _receiver, args) =>
      args[1] >= MIN_DISABLED_DELAY_MS ? 0 : Reflect.apply(setTimer, window, args),
  });
  AbortSignal.timeout = () => new AbortController().signal;
}

export function withholdStalledResponses(): void {
  const sendRequest = window.fetch;
  window.fetch = async (input, init) => {
    const response = await sendRequest(input, init);
    return response.status === STALLED_STATUS ? new Promise(() => {}) : response;
  };
}

export async function waitUntilStable(): Promise<void> {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => {
    stableFrameCount = 0;
  });
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  try {
    for (let frameCount = 0; stableFrameCount < STABLE_FRAME_COUNT; frameCount++) {
      if (frameCount === MAX_FRAME_COUNT) {
        throw new Error(`the document still changes after ${MAX_FRAME_COUNT} frames`);
      }
      await new Promise(requestAnimationFrame);
      const areImagesLoaded = [...document.images].every(image => image.complete);
      stableFrameCount = areImagesLoaded ? stableFrameCount + 1 : 0;
    }
  } finally {
    observer.disconnect();
  }
}
