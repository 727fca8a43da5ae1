/** Declares the page's language, and installs the worker that lets it open with no network. */
export function preparePage(language: string, direction: "ltr" | "rtl"): void {
  document.documentElement.lang = language;
  document.documentElement.dir = direction;
  // Browsers offer workers only over HTTPS and on localhost.
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  navigator.serviceWorker.register("/sw.js").catch(() => {
    // The app works without it, and the next visit tries again.
  });
}

export function setPageTitle(title: string): void {
  document.title = title;
}
