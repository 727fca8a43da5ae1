export function watchNetwork(listener: (online: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  window.addEventListener("online", report);
  window.addEventListener("offline", report);
  report();
  return () => {
    window.removeEventListener("online", report);
    window.removeEventListener("offline", report);
  };
}

export function watchForeground(listener: (inFront: boolean) => void): () => void {
  const report = (): void => listener(document.visibilityState === "visible");
  document.addEventListener("visibilitychange", report);
  return () => document.removeEventListener("visibilitychange", report);
}
