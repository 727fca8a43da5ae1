import { type Ref, useEffect, useRef } from "react";

function isShown(element: Element | null | undefined): element is HTMLElement {
  return element !== document.body && !!element?.checkVisibility({ visibilityProperty: true });
}

function focusHeading(frame: HTMLElement): void {
  const heading = frame.querySelector<HTMLElement>("[role=heading]") ?? frame;
  heading.tabIndex = -1;
  heading.style.outline = "none";
  heading.focus({ preventScroll: true });
}

/**
 * Catches the focus that is lost when one view replaces another, each time that `shown` changes to
 * something truthy. It goes back to the control that last had it in here, or else to the heading.
 */
export function useArrivalFocus(shown: unknown): Ref<HTMLElement> {
  const ref = useRef<HTMLElement>(null);
  const last = useRef<Element>(undefined);

  useEffect(() => {
    const frame = ref.current;
    if (!frame || !shown) return;
    if (!isShown(document.activeElement)) {
      if (isShown(last.current)) last.current.focus({ preventScroll: true });
      else focusHeading(frame);
    }
    function remember({ target }: FocusEvent): void {
      // Going back to a text box would raise a phone's keyboard.
      if (!(target as Element).matches("input, textarea")) last.current = target as Element;
    }
    frame.addEventListener("focusin", remember);
    return () => frame.removeEventListener("focusin", remember);
  }, [shown]);

  return ref;
}
