import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { KeyHandlers } from './key-handlers';

const FIELDS = 'input, textarea';
const CONTROLS = 'button, a, [role=button], [role=radio], [role=checkbox], [role=switch]';

// A click leaves focus on its button, where Space or Enter would press it again.
let clicked: Node | null = null;
addEventListener('pointerdown', ({ target }) => (clicked = target as Node), true);
addEventListener('keydown', ({ key }) => key === 'Tab' && (clicked = null), true);

/** Shortcuts of the screen in front. Typing, open dialogs and tabbed-to buttons keep their keys. */
export function useKeys(handlers: KeyHandlers): void {
  const inFront = useIsFocused();

  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const withModifier = event.ctrlKey || event.metaKey;
    const key = event.key.toLowerCase();
    const handler = handlers[withModifier ? `mod+${key}` : key];
    if (!handler || event.altKey || document.querySelector('[aria-modal=true]')) return;

    const target = event.target instanceof Element ? event.target : document.body;
    if (!withModifier && key !== 'escape' && target.closest(FIELDS)) return;
    const control = !withModifier && (key === ' ' || key === 'enter') && target.closest(CONTROLS);
    if (control instanceof HTMLElement) {
      if (!control.contains(clicked) && !event.repeat) return;
      if (!event.repeat) control.blur();
      event.stopPropagation();
    }

    event.preventDefault();
    if (!event.repeat) handler();
  });

  useEffect(() => {
    if (!inFront) return;
    // Captured, because react-native-web's text fields stop key events from bubbling.
    addEventListener('keydown', onKeyDown, true);
    return () => removeEventListener('keydown', onKeyDown, true);
  }, [inFront]);
}
